import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { createStyles } from '../theme';
import { Button } from './Button';
import { IconCircle } from './Icon';
import { Overlay } from './Overlay';
import { Text } from './Text';
import { useIsShortScreen } from './useIsShortScreen';

/** Asks before an action. Children, such as a notice or a field, go above the buttons. */
export function ConfirmDialog({
  isVisible,
  title,
  message,
  icon,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  isLoading = false,
  onConfirm,
  onCancel,
  children,
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isShortScreen = useIsShortScreen();
  return (
    <Overlay isVisible={isVisible} label={title} onClose={onCancel} style={styles.overlay}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, isShortScreen && styles.compactContent]}
        style={styles.dialog}
      >
        {icon && (
          <IconCircle
            name={icon}
            size={56}
            tone={isDestructive ? 'error' : 'primary'}
            style={styles.icon}
          />
        )}
        <Text variant="heading" role="heading" align="center">
          {title}
        </Text>
        {message && (
          <Text variant={isShortScreen ? 'small' : 'body'} align="center">
            {message}
          </Text>
        )}
        {children}
        <View style={styles.actions}>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            isLoading={isLoading}
            onPress={onConfirm}
          />
          <Button label={cancelLabel ?? t('cancel')} variant="text" onPress={onCancel} />
        </View>
      </ScrollView>
    </Overlay>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  overlay: { justifyContent: 'center', paddingHorizontal: spacing.gutter },
  dialog: {
    flexGrow: 0,
    width: '100%',
    maxWidth: 344,
    maxHeight: '85%',
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: radii.feature,
  },
  content: { gap: spacing.md, padding: spacing.xl, paddingBottom: spacing.md },
  compactContent: { paddingHorizontal: spacing.lg },
  icon: { alignSelf: 'center' },
  actions: { gap: spacing.xs, marginTop: spacing.sm },
}));
