import { View } from 'react-native';

import { createStyles } from '../theme';
import { Kkachi } from './Kkachi';

/** Kkachi in a tinted circle, which keeps the dark drawing visible on a `FeatureCard`. */
export function KkachiPortrait({ pose }) {
  const styles = useStyles();
  return (
    <View style={styles.portrait}>
      <Kkachi pose={pose} size={68} />
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  portrait: { padding: spacing.sm, backgroundColor: colors.primaryTint, borderRadius: radii.round },
}));
