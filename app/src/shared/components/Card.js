import { LinearGradient } from 'expo-linear-gradient';
import { Children, Fragment } from 'react';
import { View } from 'react-native';

import { createStyles, useTheme } from '../theme';
import { Touchable } from './Touchable';

/** A surface whose children are 12 points apart. With `onPress` it is a button. */
export function Card({ onPress, isPadded = true, style, ...viewProps }) {
  const styles = useStyles();
  const cardStyle = [styles.card, isPadded && styles.padded, style];
  return onPress ? (
    <Touchable onPress={onPress} style={cardStyle} {...viewProps} />
  ) : (
    <View style={cardStyle} {...viewProps} />
  );
}

/** The gradient card. Its text takes `color="onFeature"`, its pills and icons `tone="feature"`. */
export function FeatureCard({ style, children }) {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <LinearGradient
      colors={[colors.featureStart, colors.featureEnd]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[styles.feature, style]}
    >
      {children}
    </LinearGradient>
  );
}

export function Divider({ style }) {
  const styles = useStyles();
  return <View style={[styles.divider, style]} />;
}

/** A card of rows, such as `ListRow`s, with a divider between them. */
export function ListCard({ children, ...cardProps }) {
  return (
    <Card isPadded={false} {...cardProps}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const useStyles = createStyles(({ colors, radii, shadows, spacing }) => ({
  card: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: radii.card,
    boxShadow: shadows.card,
  },
  padded: { padding: spacing.lg, gap: spacing.md },
  feature: { borderRadius: radii.feature, padding: spacing.lg + spacing.xs, gap: spacing.md },
  divider: { height: 1, backgroundColor: colors.border },
}));
