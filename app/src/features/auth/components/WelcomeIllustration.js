import { useWindowDimensions, View } from 'react-native';

import { FadeIn, Kkachi, Text, useIsShortScreen } from '../../../shared/components';
import { createStyles } from '../../../shared/theme';

// The same request in both target languages; it does not follow the interface language.
const ENGLISH_LINE = 'Could I get a latte?';
const KOREAN_LINE = '라테 한 잔 주세요';
const MAX_MASCOT_SIZE = 240;

export function WelcomeIllustration() {
  const styles = useStyles();
  const { height } = useWindowDimensions();
  const isShortScreen = useIsShortScreen();
  const mascotSize = Math.min(MAX_MASCOT_SIZE, height * (isShortScreen ? 0.22 : 0.28));
  const variant = isShortScreen ? 'small' : 'label';

  return (
    <View aria-hidden>
      <FadeIn delayMs={200} style={[styles.bubble, styles.englishBubble]}>
        <Text variant={variant} weight="semibold" color="heading">
          {ENGLISH_LINE}
        </Text>
      </FadeIn>
      <FadeIn delayMs={500} style={[styles.bubble, styles.koreanBubble]}>
        <Text variant={variant} weight="semibold" color="surface">
          {KOREAN_LINE}
        </Text>
      </FadeIn>
      <Kkachi pose="speaking" isAnimated={false} size={mascotSize} style={styles.mascot} />
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, shadows, spacing }) => ({
  bubble: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm + 2,
    borderRadius: radii.feature,
    boxShadow: shadows.card,
  },
  englishBubble: {
    alignSelf: 'flex-start',
    marginLeft: spacing.sm,
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: 1,
    borderBottomRightRadius: spacing.xs,
  },
  koreanBubble: {
    alignSelf: 'flex-end',
    marginTop: spacing.xs,
    backgroundColor: colors.heading,
    borderBottomLeftRadius: spacing.xs,
  },
  mascot: { alignSelf: 'center', marginTop: -spacing.md, marginRight: spacing.xxl },
}));
