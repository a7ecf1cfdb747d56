import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, Text } from '../../src/shared/components';
import { createStyles } from '../../src/shared/theme';

const LABELS = { en: 'Advertisement', ko: '광고' };
const BANNER_HEIGHT = 60;

/** Marks the place of an ad network's banner. */
export function PlaceholderAdBanner() {
  const { i18n } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.banner}>
      <Icon name="megaphone-outline" size={18} color="caption" />
      <Text variant="overline">{LABELS[i18n.language]}</Text>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: BANNER_HEIGHT,
    backgroundColor: colors.headingTint,
    borderRadius: radii.input,
  },
}));
