import { View } from 'react-native';

import { TargetText } from './TargetText';
import { SpeakButton } from '../../../shared/audio';
import { Text } from '../../../shared/components';
import { createStyles } from '../../../shared/theme';

/** A playable sentence on a tinted panel, under an optional `overline`. */
export function SpokenExample({ overline, text, language }) {
  const styles = useStyles();
  return (
    <View style={styles.panel}>
      <View style={styles.labels}>
        {overline && <Text variant="overline">{overline}</Text>}
        <TargetText text={text} language={language} variant="label" />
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
