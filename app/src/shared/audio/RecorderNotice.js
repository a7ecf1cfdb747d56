import { View } from 'react-native';

import { Icon, Text } from '../components';
import { useLanguage } from '../i18n';
import { useServices } from '../services';
import { createStyles } from '../theme';

/** Shows the optional `recorderNotice` service, a text keyed by interface language. */
export function RecorderNotice() {
  const uiLang = useLanguage();
  const { recorderNotice } = useServices();
  const styles = useStyles();
  if (!recorderNotice) return null;
  return (
    <View style={styles.notice}>
      <Icon name="information-circle" size={16} color="heading" />
      <Text variant="caption" color="heading" style={styles.message}>
        {recorderNotice[uiLang]}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  notice: {
    flexDirection: 'row',
    alignSelf: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    backgroundColor: colors.headingTint,
    borderRadius: radii.input,
  },
  message: { flexShrink: 1 },
}));
