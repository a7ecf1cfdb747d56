import { createContext, useCallback, useContext, useEffect, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles } from '../theme';
import { FadeIn } from './FadeIn';
import { Icon } from './Icon';
import { Text } from './Text';
import { announceText } from './useAnnouncement';

const TOAST_DURATION_MS = 3500;

const ToastContext = createContext(null);

/** Returns `showToast(message, {isError})`. */
export function useToast() {
  return useContext(ToastContext);
}

export function ToastProvider({ children }) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const [toast, setToast] = useState(null);

  const showToast = useCallback((message, { isError = false } = {}) => {
    setToast({ message, isError });
    announceText(message);
  }, []);

  useEffect(() => {
    if (!toast) return undefined;
    const timeoutId = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && (
        <View style={[styles.container, { top }]}>
          <FadeIn key={toast.message} role="status" distance={-12} style={styles.toast}>
            <Icon name={toast.isError ? 'alert-circle' : 'checkmark-circle'} color="surface" />
            <Text variant="small" weight="semibold" color="surface" style={styles.message}>
              {toast.message}
            </Text>
          </FadeIn>
        </View>
      )}
    </ToastContext>
  );
}

const useStyles = createStyles(({ colors, radii, shadows, spacing }) => ({
  container: {
    position: 'absolute',
    right: spacing.gutter,
    left: spacing.gutter,
    alignItems: 'center',
    paddingTop: spacing.sm,
    pointerEvents: 'none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    backgroundColor: colors.strong,
    borderRadius: radii.card,
    boxShadow: shadows.floating,
  },
  message: { flexShrink: 1 },
}));
