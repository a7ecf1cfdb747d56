import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Header, IconButton } from '../../../shared/components';
import { createStyles } from '../../../shared/theme';

export const openSavedItems = () => router.navigate('/saved');

/** With `hasItems`, it has a link to the list of all items, and `status` beside it. */
export function ReviewHeader({ title, status, hasItems }) {
  const { t } = useTranslation('review');
  const styles = useStyles();
  const trailing = hasItems && (
    <View style={styles.trailing}>
      {status}
      <IconButton icon="list" tone="primary" label={t('saved.open')} onPress={openSavedItems} />
    </View>
  );
  return <Header overline={t('tab')} title={title} trailing={trailing} />;
}

const useStyles = createStyles(({ spacing }) => ({
  trailing: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, maxWidth: '62%' },
}));
