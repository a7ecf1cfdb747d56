import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { createStyles, useTheme } from '../theme';
import { Button } from './Button';
import { EdgeFade } from './EdgeFade';
import { IconCircle } from './Icon';
import { Overlay } from './Overlay';
import { RequestErrorNotice } from './RequestErrorNotice';
import { Text } from './Text';
import { useHasLargeText } from './useHasLargeText';
import { useIsShortScreen } from './useIsShortScreen';

/**
 * Asks before an action. Children, such as a notice, scroll with the message. The action's `error`,
 * an `ApiError`, and the buttons are pinned below them unless the text is large. While `isLoading`
 * it cannot be cancelled or dismissed, because the action would still take effect.
 */
export function ConfirmDialog({
  isVisible,
  title,
  message,
  icon,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  isLoading = false,
  error,
  onConfirm,
  onCancel,
  children,
}) {
  const { t } = useTranslation();
  const { spacing } = useTheme();
  const styles = useStyles();
  const isShortScreen = useIsShortScreen();
  const hasLargeText = useHasLargeText();
  const padding = isShortScreen ? spacing.lg : spacing.xl;
  const actions = (
    <View style={styles.actions}>
      <RequestErrorNotice error={error} />
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        isLoading={isLoading}
        cooldownKey={confirmLabel}
        onPress={onConfirm}
      />
      <Button
        label={cancelLabel ?? t('cancel')}
        variant="text"
        isDisabled={isLoading}
        onPress={onCancel}
      />
    </View>
  );

  return (
    <Overlay
      isVisible={isVisible}
      label={title}
      onClose={() => !isLoading && onCancel()}
      style={styles.overlay}
    >
      <View style={styles.dialog}>
        <ScrollView
          contentContainerStyle={[
            styles.content,
            { paddingHorizontal: padding, paddingTop: padding },
          ]}
          keyboardShouldPersistTaps="handled"
          tabIndex={0}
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
          {hasLargeText && actions}
        </ScrollView>
        {!hasLargeText && (
          <View style={[styles.footer, { paddingHorizontal: padding }]}>
            <EdgeFade color="surface" height={spacing.md} />
            {actions}
          </View>
        )}
      </View>
    </Overlay>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  overlay: { justifyContent: 'center', paddingHorizontal: spacing.gutter },
  dialog: {
    width: '100%',
    maxWidth: 344,
    maxHeight: '85%',
    overflow: 'hidden',
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: radii.feature,
  },
  content: { gap: spacing.md, paddingBottom: spacing.md },
  footer: { paddingBottom: spacing.md },
  icon: { alignSelf: 'center' },
  actions: { gap: spacing.xs, marginTop: spacing.sm },
}));
