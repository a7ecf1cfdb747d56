import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SpeakButton } from '../../../shared/audio';
import { IconButton } from '../../../shared/components';
import { createStyles } from '../../../shared/theme';
import { TargetText } from '../../practice';

/** One line. With `onReport`, a partner's line has replay and report buttons. */
export function Bubble({ line, language, rate, isCurrent, onReport }) {
  const { t } = useTranslation('chat');
  const styles = useStyles();
  const isLearner = line.speaker === 'learner';
  return (
    <View
      role="listitem"
      aria-label={t(`speakers.${line.speaker}`)}
      style={[styles.row, isLearner && styles.learnerRow]}
    >
      <View
        style={[
          styles.bubble,
          isLearner ? styles.learner : styles.partner,
          isCurrent && styles.current,
        ]}
      >
        <TargetText
          text={line.text}
          language={language}
          variant="body"
          weight={isCurrent ? 'semibold' : undefined}
          color={isLearner ? 'onFeature' : 'strong'}
        />
      </View>
      {onReport && (
        <View style={styles.actions}>
          <SpeakButton text={line.text} language={language} rate={rate} size={32} />
          <IconButton
            icon={line.isReported ? 'flag' : 'flag-outline'}
            iconSize={18}
            label={t('report.open', { text: line.text })}
            onPress={() => onReport(line)}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'flex-end' },
  learnerRow: { justifyContent: 'flex-end', paddingLeft: spacing.xxxl },
  bubble: {
    flexShrink: 1,
    paddingHorizontal: spacing.md + 2,
    paddingVertical: spacing.sm + 2,
    borderWidth: 1.5,
    borderColor: 'transparent',
    borderRadius: radii.card,
  },
  partner: {
    backgroundColor: colors.headingTint,
    borderColor: colors.border,
    borderTopLeftRadius: spacing.xs,
  },
  learner: { backgroundColor: colors.callStart, borderTopRightRadius: spacing.xs },
  current: { backgroundColor: colors.surface, borderColor: colors.primary },
  actions: { flexDirection: 'row', marginRight: -spacing.md },
}));
