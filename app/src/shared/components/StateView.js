import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyles } from '../theme';
import { Button } from './Button';
import { IconCircle } from './Icon';
import { Kkachi } from './Kkachi';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';
import { useIsShortScreen } from './useIsShortScreen';

/**
 * Kkachi with a title, a message and the next step, centred in the free space.
 *
 * @param {object} props
 * @param {string} [props.pose] Kkachi's pose.
 * @param {string} [props.icon] An Ionicons name for the badge beside Kkachi.
 * @param {object} [props.action] The props of the primary `Button`.
 * @param {object} [props.secondaryAction] The props of a text `Button`.
 */
export function EmptyState({ title, message, pose, icon, action, secondaryAction, children }) {
  const styles = useStyles();
  const diameter = useIsShortScreen() ? 112 : 176;
  useAnnouncement(title);
  return (
    <View style={styles.state}>
      <View style={[styles.illustration, { width: diameter, height: diameter }]}>
        <Kkachi pose={pose} size={diameter * 0.74} />
        {icon && (
          <IconCircle name={icon} tone="surface" size={diameter * 0.3} style={styles.badge} />
        )}
      </View>
      <View style={styles.labels}>
        <Text variant="title" role="heading" align="center">
          {title}
        </Text>
        {message && (
          <Text align="center" style={styles.message}>
            {message}
          </Text>
        )}
      </View>
      {children}
      {(action || secondaryAction) && (
        <View style={styles.actions}>
          {action && <Button {...action} />}
          {secondaryAction && <Button variant="text" {...secondaryAction} />}
        </View>
      )}
    </View>
  );
}

function RetryState({ onRetry, isRetrying, action, ...stateProps }) {
  const { t } = useTranslation();
  const retryAction = onRetry && { label: t('retry'), onPress: onRetry, isLoading: isRetrying };
  return (
    <EmptyState
      action={action ?? retryAction}
      secondaryAction={action && retryAction}
      {...stateProps}
    />
  );
}

/** A failure with "Try again". Takes `onRetry`, `isRetrying` and the props of `EmptyState`. */
export function ErrorState({ title, message, ...retryProps }) {
  const { t } = useTranslation('components');
  return (
    <RetryState
      pose="thinking"
      icon="alert"
      title={title ?? t('errorTitle')}
      message={message ?? t('errorMessage')}
      {...retryProps}
    />
  );
}

/** "Needs connection", with the props of `ErrorState`. An `action` goes above "Try again". */
export function OfflineState({ message, ...retryProps }) {
  const { t } = useTranslation('components');
  return (
    <RetryState
      icon="cloud-offline-outline"
      title={t('offlineTitle')}
      message={message ?? t('offlineMessage')}
      {...retryProps}
    />
  );
}

const useStyles = createStyles(({ colors, radii, shadows, spacing }) => ({
  state: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.lg },
  illustration: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.primaryTint,
    borderRadius: radii.round,
  },
  badge: { position: 'absolute', right: 0, bottom: 0, boxShadow: shadows.card },
  labels: { gap: spacing.sm, maxWidth: 320 },
  message: { alignSelf: 'center', maxWidth: 288 },
  actions: { width: '100%', maxWidth: 280, gap: spacing.xs, marginTop: spacing.xs },
}));
