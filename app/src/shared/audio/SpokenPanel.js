import { View } from 'react-native';

import { Text } from '../components';
import { createStyles } from '../theme';
import { SpeakButton } from './SpeakButton';

/** A tinted panel with an optional `overline`, children that show `text`, and its play button. */
export function SpokenPanel({ overline, text, language, children }) {
  const styles = useStyles();
  return (
    <View style={styles.panel}>
      <View style={styles.labels}>
        {overline && <Text variant="overline">{overline}</Text>}
        {children}
      </View>
      <SpeakButton text={text} language={language} tone="surface" size={36} />
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  panel: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.xs + 2,
    paddingLeft: spacing.md,
    backgroundColor: colors.primaryTint,
    borderRadius: radii.input,
  },
  labels: { flex: 1, gap: 2, paddingVertical: spacing.xs + 2 },
}));
