import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SpeakButton } from '../../../shared/audio';
import { Card, IconButton, Pill, Text } from '../../../shared/components';
import { createStyles } from '../../../shared/theme';
import { getAlternativeKind, getAlternativeMarks } from '../alternatives';
import { isMissedObjective } from '../textMarks';
import { Correction } from './Correction';
import { FeedbackMenu } from './FeedbackMenu';
import { SaveButton } from './SaveButton';
import { SpokenExample } from './SpokenExample';
import { TargetText } from './TargetText';

function getFootnoteKey(item) {
  if (item.isReported) return 'feedback.reported';
  if (item.isSaved) return 'feedback.saved';
  if (item.willAutoSave) return 'feedback.willAutoSave';
  return item.confirmed ? null : 'feedback.uncertainNote';
}

/**
 * One feedback item. The card sends a report itself and then calls `onReported`.
 *
 * @param {object} props
 * @param {import('../../../shared/api/generated/schema').components['schemas']['FeedbackItemResponse']} props.item
 * @param {'en' | 'ko'} props.language The language of the answer.
 * @param {(reason: string) => Promise<void>} [props.sendReport] See `FeedbackMenu`.
 * @param {(isSaved: boolean) => void} props.onSavedChange
 * @param {() => void} props.onReported
 */
export function FeedbackCard({ item, language, sendReport, onSavedChange, onReported }) {
  const { t } = useTranslation('practice');
  const styles = useStyles();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const alternativeKind = getAlternativeKind(item);
  const footnoteKey = getFootnoteKey(item);

  return (
    <Card role="article" aria-label={item.corrected}>
      <View style={styles.header}>
        <View style={styles.pills}>
          <Pill label={t(`categories.${item.category}`)} />
          {item.confirmed ? (
            <Pill tone="primary" icon="checkmark-circle" label={t('feedback.confirmed')} />
          ) : (
            <Pill tone="warning" icon="help-circle" label={t('feedback.uncertain')} />
          )}
        </View>
        <SaveButton text={item.corrected} isSaved={item.isSaved} onChange={onSavedChange} />
      </View>
      <View style={styles.correctionRow}>
        {isMissedObjective(item) ? (
          <View style={styles.fill}>
            <Text variant="overline">{t('feedback.couldSay')}</Text>
            <TargetText text={item.corrected} language={language} variant="subheading" />
          </View>
        ) : (
          <Correction item={item} language={language} style={styles.fill} />
        )}
        {alternativeKind !== 'wholeSentence' && (
          <SpeakButton text={item.corrected} language={language} size={36} style={styles.play} />
        )}
      </View>
      <Text variant="small" canHoldHangul={language === 'ko'}>
        {item.reason}
      </Text>
      {alternativeKind && (
        <SpokenExample
          overline={t(`feedback.${alternativeKind}`)}
          text={item.alternative}
          marks={getAlternativeMarks(item)}
          language={language}
        />
      )}
      <View style={styles.footer}>
        <Text variant="caption" style={styles.fill}>
          {footnoteKey && t(footnoteKey)}
        </Text>
        <IconButton
          icon="ellipsis-horizontal"
          label={t('feedback.openMenu', { text: item.corrected })}
          onPress={() => setIsMenuOpen(true)}
        />
      </View>
      {isMenuOpen && (
        <FeedbackMenu
          item={item}
          sendReport={sendReport}
          onSavedChange={onSavedChange}
          onReported={onReported}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    marginVertical: -spacing.sm,
    marginRight: -spacing.xs,
  },
  pills: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.xs + 2,
    paddingVertical: spacing.sm,
  },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: -spacing.sm,
    marginBottom: -spacing.md,
    marginRight: -spacing.xs,
  },
  correctionRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  play: { marginRight: -spacing.xs, marginVertical: -spacing.xs },
  fill: { flex: 1 },
}));
