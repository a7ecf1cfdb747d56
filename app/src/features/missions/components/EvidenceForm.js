import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AnswerComposer } from '../../../shared/audio';
import {
  Button,
  Card,
  Checkbox,
  Header,
  Icon,
  Notice,
  OptionCard,
  RequestErrorNotice,
  Screen,
  Text,
  useIsShortScreen,
} from '../../../shared/components';
import { createStyles } from '../../../shared/theme';
import { useEvidence } from '../hooks/useEvidence';
import { EvaluatingView } from './EvaluatingView';
import { GoalTranslation, OptionPills } from './MissionBrief';

const TIME_LIMIT_MS = 60_000;
const CHARACTER_LIMIT = 500;
const CLAIMS = [
  { value: true, name: 'yes', icon: 'checkmark-done' },
  { value: false, name: 'no', icon: 'help' },
];

function ClaimStep({ header, mission, solvedClaim, onChange, onContinue }) {
  const { t } = useTranslation('missions');
  const styles = useStyles();
  const footer = (
    <Button label={t('common:continue')} isDisabled={solvedClaim === null} onPress={onContinue} />
  );
  return (
    <Screen header={header} footer={footer}>
      <Header overline={t('evidence.overline')} title={t('evidence.question')} />
      <Card style={styles.goal}>
        <Text variant="overline">{t('sharedGoal')}</Text>
        <Text variant="label">{mission.sharedGoal}</Text>
        <GoalTranslation mission={mission} />
      </Card>
      <View role="radiogroup" aria-label={t('evidence.question')} style={styles.claims}>
        {CLAIMS.map(({ value, name, icon }) => (
          <OptionCard
            key={name}
            icon={icon}
            title={t(`evidence.claims.${name}`)}
            isSelected={value === solvedClaim}
            onPress={() => onChange(value)}
          />
        ))}
      </View>
    </Screen>
  );
}

function StatementPrompt({ options, claimName }) {
  const { t } = useTranslation('missions');
  const styles = useStyles();
  const titleVariant = useIsShortScreen() ? 'subheading' : 'title';
  return (
    <View style={styles.prompt}>
      <View>
        <Text variant="overline">{t('evidence.starterLabel')}</Text>
        <Text variant={titleVariant} color="heading" role="heading">
          {t(`evidence.prompts.${claimName}`)}
        </Text>
      </View>
      <OptionPills options={options} tone="neutral" />
      <View style={styles.starter}>
        <Icon name="bulb-outline" color="primaryText" />
        <Text variant="label" style={styles.fill}>
          {t(`evidence.starters.${claimName}`)}
        </Text>
      </View>
    </View>
  );
}

/** Asks whether the mission was solved, then takes the statement. */
export function EvidenceForm({ header, session, isSuspended, onRecordingChange }) {
  const { t } = useTranslation('missions');
  const styles = useStyles();
  const { draft, changeDraft, submitDraft, isPending, isQueued, error } = useEvidence(session);
  const [isClaimOpen, setIsClaimOpen] = useState(draft.solvedClaim === null);

  if (isPending) return <EvaluatingView header={header} />;
  if (isClaimOpen) {
    return (
      <ClaimStep
        header={header}
        mission={session.mission}
        solvedClaim={draft.solvedClaim}
        onChange={(solvedClaim) => changeDraft({ solvedClaim })}
        onContinue={() => setIsClaimOpen(false)}
      />
    );
  }

  const footer = (
    <>
      {isQueued ? (
        <Notice
          tone="warning"
          message={t(error?.kind === 'offline' ? 'evidence.offline' : 'evidence.queued')}
          style={styles.notice}
        />
      ) : (
        <RequestErrorNotice error={error} />
      )}
      <AnswerComposer
        answer={draft}
        language="en"
        timeLimitMs={TIME_LIMIT_MS}
        characterLimit={CHARACTER_LIMIT}
        submitLabel={t('evidence.submit')}
        idleHint={t('evidence.hint')}
        isSuspended={isSuspended}
        extraAction={{
          label: t('common:back'),
          icon: 'arrow-undo-outline',
          onPress: () => setIsClaimOpen(true),
        }}
        onChange={changeDraft}
        onRecordingChange={onRecordingChange}
        onSubmit={submitDraft}
      />
    </>
  );

  return (
    <Screen header={header} footer={footer}>
      {session.evidence?.status === 'failed' && (
        <Notice
          tone="warning"
          title={t('evidence.failed.title')}
          message={t('evidence.failed.message')}
        />
      )}
      <StatementPrompt options={session.options} claimName={draft.solvedClaim ? 'yes' : 'no'} />
      {draft.mode === 'voice' && (
        <Card style={styles.keepAudio}>
          <Checkbox
            label={t('evidence.keepAudio')}
            isChecked={draft.keepAudio}
            onChange={(keepAudio) => changeDraft({ keepAudio })}
          />
          <Text variant="caption">
            {t(draft.keepAudio ? 'evidence.audioKept' : 'evidence.audioDeleted')}
          </Text>
        </Card>
      )}
    </Screen>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  goal: { gap: spacing.xs },
  prompt: { gap: spacing.sm },
  fill: { flex: 1 },
  notice: { marginBottom: spacing.sm },
  claims: { gap: spacing.sm },
  keepAudio: { gap: 0, paddingTop: spacing.xs, paddingBottom: spacing.md },
  starter: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    backgroundColor: colors.primaryTint,
    borderRadius: radii.input,
  },
}));
