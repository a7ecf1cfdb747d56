import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { NavigationBar, Text, useAnnouncement } from '../../../shared/components';
import { createStyles } from '../../../shared/theme';

const STEPS = ['say', 'think', 'rebuild', 'live'];

/** The close button and the four steps. Without `step`, none is current. */
export function LoopHeader({ step, onClose }) {
  const { t } = useTranslation('practice');
  const styles = useStyles();
  const currentIndex = STEPS.indexOf(step);
  const label = step && t('stepProgress', { number: currentIndex + 1, step: t(`steps.${step}`) });
  useAnnouncement(label);
  const progressProps = step && {
    accessible: true,
    role: 'progressbar',
    'aria-label': label,
  };

  return (
    <NavigationBar onClose={onClose}>
      <View style={styles.steps} {...progressProps}>
        {STEPS.map((name, index) => (
          <View key={name} style={styles.step}>
            <View
              style={[
                styles.bar,
                index < currentIndex && styles.done,
                name === step && styles.current,
              ]}
            />
            <Text
              variant="caption"
              align="center"
              weight={name === step ? 'bold' : 'regular'}
              color={name === step ? 'primaryText' : 'caption'}
              maxFontSizeMultiplier={1.2}
            >
              {t(`steps.${name}`)}
            </Text>
          </View>
        ))}
      </View>
    </NavigationBar>
  );
}

const useStyles = createStyles(({ colors, isDark, radii, spacing }) => ({
  steps: { flexDirection: 'row', gap: spacing.xs + 2, paddingTop: spacing.xs },
  step: { flex: 1, gap: spacing.xs },
  bar: { height: 6, backgroundColor: colors.track, borderRadius: radii.round },
  done: { backgroundColor: colors.primary, opacity: isDark ? 0.5 : 1 },
  current: { backgroundColor: colors.primaryText },
}));
