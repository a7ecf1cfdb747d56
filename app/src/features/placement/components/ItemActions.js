import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, useIsShortScreen } from '../../../shared/components';
import { createStyles } from '../../../shared/theme';

/** The answer button and, with `onSkip`, "I don't know". They share a row on a short screen. */
export function ItemActions({
  label,
  canAnswer,
  pendingName,
  questionIndex = 0,
  onAnswer,
  onSkip,
}) {
  const { t } = useTranslation('placement');
  const styles = useStyles();
  const isShortScreen = useIsShortScreen();
  return (
    <View style={[styles.actions, isShortScreen && styles.row]}>
      <Button
        label={label}
        isDisabled={!canAnswer || pendingName === 'skip'}
        isLoading={pendingName === 'answer'}
        onPress={onAnswer}
        style={isShortScreen && styles.fill}
      />
      {onSkip && (
        <Button
          isCompact
          variant="text"
          label={t('unknown')}
          isDisabled={pendingName === 'answer'}
          isLoading={pendingName === 'skip'}
          cooldownKey={questionIndex}
          onPress={onSkip}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  actions: { gap: spacing.xs },
  row: { flexDirection: 'row-reverse', alignItems: 'center' },
  fill: { flex: 1 },
}));
