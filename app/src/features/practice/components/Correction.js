import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../../../shared/components';
import { createStyles } from '../../../shared/theme';
import { getChangeMarks, isWordInsertion } from '../textMarks';
import { TargetText } from './TargetText';

/**
 * The learner's words, then their replacement with the change highlighted. The words are struck
 * through unless the correction only inserts others.
 */
export function Correction({ item, language, variant = 'target', style }) {
  const { t } = useTranslation('practice');
  const styles = useStyles();
  const { original, corrected, confirmed } = item;
  const isStruck = !isWordInsertion(original, corrected);
  return (
    <View
      accessible
      role="group"
      aria-label={t('feedback.correction', { original, corrected })}
      style={[styles.correction, style]}
    >
      {original !== corrected && (
        <>
          <TargetText
            text={original}
            language={language}
            variant={variant}
            color={confirmed && isStruck ? 'error' : 'caption'}
            style={[styles.text, isStruck && styles.struck]}
          />
          <Icon name="arrow-forward" size={16} color="caption" />
        </>
      )}
      <TargetText
        text={corrected}
        language={language}
        variant={variant}
        marks={getChangeMarks(original, corrected)}
        style={styles.text}
      />
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  correction: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  text: { flexShrink: 1 },
  struck: { textDecorationLine: 'line-through' },
}));
