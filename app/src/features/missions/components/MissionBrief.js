import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Button,
  Card,
  Divider,
  Icon,
  Pill,
  Text,
  useIsShortScreen,
} from '../../../shared/components';
import { useLanguage } from '../../../shared/i18n';
import { createStyles } from '../../../shared/theme';

/** The Korean translation of the goal, in the Korean interface only. */
export function GoalTranslation({ mission, color }) {
  const uiLang = useLanguage();
  if (uiLang !== 'ko') return null;
  return (
    <Text variant="small" color={color}>
      {mission.sharedGoalTranslation}
    </Text>
  );
}

export function OptionPills({ options, tone }) {
  const styles = useStyles();
  return (
    <View style={styles.pills}>
      {options.map((option) => (
        <Pill key={option} tone={tone} label={option} />
      ))}
    </View>
  );
}

export function FactList({ facts, variant }) {
  return facts.map((fact, index) => (
    <Fragment key={fact}>
      {index > 0 && <Divider />}
      <Text variant={variant} color="strong">
        {fact}
      </Text>
    </Fragment>
  ));
}

export function GoalCard({ session: { mission, options } }) {
  const { t } = useTranslation('missions');
  const styles = useStyles();
  const isShortScreen = useIsShortScreen();
  return (
    <View style={styles.goalCard}>
      <View style={styles.goalTitle}>
        <Icon name="flag" size={16} color="callAccent" />
        <Text variant="overline" role="heading" color="callAccent">
          {t('sharedGoal')}
        </Text>
      </View>
      <Text variant={isShortScreen ? 'small' : 'label'} weight="semibold" color="onFeature">
        {mission.sharedGoal}
      </Text>
      <GoalTranslation mission={mission} color="onFeature" />
      {isShortScreen ? (
        <Text variant="small" color="onFeature">
          {options.join(', ')}
        </Text>
      ) : (
        <OptionPills options={options} tone="feature" />
      )}
    </View>
  );
}

export function RoleCard({ role }) {
  const { t } = useTranslation('missions');
  const styles = useStyles();
  const isShortScreen = useIsShortScreen();
  const [arePhrasesShown, setArePhrasesShown] = useState(false);
  return (
    <Card style={styles.roleCard}>
      <View style={styles.roleHeader}>
        <View>
          <Text variant="overline">{t('call.yourRole')}</Text>
          <Text variant={isShortScreen ? 'label' : 'heading'} color="heading" role="heading">
            {role.name}
          </Text>
        </View>
        <Pill tone="warning" icon="eye-off" label={t('call.private')} style={styles.privatePill} />
      </View>
      <FactList facts={role.privateInfo} variant={isShortScreen ? 'small' : 'body'} />
      <Divider />
      <Button
        isCompact
        variant="text"
        icon={arePhrasesShown ? 'bulb' : 'bulb-outline'}
        label={t('call.usefulPhrases')}
        aria-expanded={arePhrasesShown}
        style={styles.phrasesButton}
        onPress={() => setArePhrasesShown(!arePhrasesShown)}
      />
      {arePhrasesShown && (
        <View style={styles.phrases}>
          {role.usefulPhrases.map((phrase) => (
            <Text key={phrase} variant="label">
              {phrase}
            </Text>
          ))}
        </View>
      )}
    </Card>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs + 2, marginTop: spacing.xs },
  goalCard: {
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    backgroundColor: colors.callTint,
    borderColor: colors.callTint,
    borderWidth: 1,
    borderRadius: radii.card,
  },
  goalTitle: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  roleCard: { gap: spacing.sm },
  roleHeader: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  privatePill: { alignSelf: 'center' },
  phrasesButton: {
    alignSelf: 'flex-start',
    marginLeft: -spacing.md,
    marginTop: -spacing.xs,
    marginBottom: -spacing.md,
  },
  phrases: {
    gap: spacing.sm,
    marginTop: spacing.xs,
    padding: spacing.md,
    backgroundColor: colors.primaryTint,
    borderRadius: radii.input,
  },
}));
