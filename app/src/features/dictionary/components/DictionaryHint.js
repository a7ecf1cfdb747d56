import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, Text } from '../../../shared/components';
import { createStyles } from '../../../shared/theme';

export function DictionaryHint() {
  const { t } = useTranslation('dictionary');
  const styles = useStyles();
  return (
    <View style={styles.hint}>
      <Icon name="book-outline" size={14} color="caption" />
      <Text variant="caption" style={styles.label}>
        {t('hint')}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  hint: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs + 2, marginTop: spacing.sm },
  label: { flexShrink: 1 },
}));
