import { View } from 'react-native';

import { TONES, createStyles, useTheme } from '../theme';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

const DEFAULT_ICONS = {
  neutral: 'information-circle',
  primary: 'checkmark-circle',
  warning: 'alert-circle',
  error: 'alert-circle',
};

/**
 * An inline message. Screen readers announce every tone but `neutral`.
 *
 * @param {object} props
 * @param {keyof typeof DEFAULT_ICONS} [props.tone]
 * @param {{label: string, onPress: () => void}} [props.action]
 * @param {import('react').ReactNode} [props.trailing] An element beside the text.
 */
export function Notice({ title, message, tone = 'neutral', icon, action, trailing, style }) {
  const { colors } = useTheme();
  const styles = useStyles();
  const { foreground, background } = TONES[tone];
  const isAlert = tone === 'error' || tone === 'warning';
  // A message under a title can hold a countdown, which would be announced every second.
  useAnnouncement(tone !== 'neutral' && (title ?? message));
  return (
    <View
      role={isAlert ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: colors[background] }, style]}
    >
      <Icon name={icon ?? DEFAULT_ICONS[tone]} color={foreground} />
      <View style={styles.labels}>
        {title && (
          <Text variant="small" weight="semibold" color={foreground}>
            {title}
          </Text>
        )}
        {message && (
          <Text variant="small" color={title ? 'body' : foreground}>
            {message}
          </Text>
        )}
        {action && (
          <Button isCompact variant="text" align="left" style={styles.action} {...action} />
        )}
      </View>
      {trailing}
    </View>
  );
}

const useStyles = createStyles(({ radii, spacing }) => ({
  notice: { flexDirection: 'row', gap: spacing.sm, padding: spacing.md, borderRadius: radii.input },
  labels: { flex: 1, gap: 2 },
  action: { alignSelf: 'flex-start', marginLeft: -spacing.md, marginBottom: -spacing.sm },
}));
