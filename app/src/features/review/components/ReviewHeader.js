import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import { Header, IconButton, Pill } from '../../../shared/components';
import { selectIsSendingDelayed } from '../../../shared/outbox';
import { createStyles } from '../../../shared/theme';
import { selectReview } from '../reviewSlice';

export const openSavedItems = () => router.navigate('/saved');

/** With `hasItems`, links to the list of all items and says when only the device has the changes. */
export function ReviewHeader({ title, hasItems }) {
  const { t } = useTranslation('review');
  const styles = useStyles();
  const isUnsynced = useSelector(
    (state) => selectIsSendingDelayed(state) || selectReview(state).syncError !== null,
  );
  const trailing = hasItems && (
    <View style={styles.trailing}>
      {isUnsynced && (
        <Pill icon="cloud-offline-outline" label={t('savedOnDevice')} style={styles.pill} />
      )}
      <IconButton icon="list" tone="primary" label={t('saved.open')} onPress={openSavedItems} />
    </View>
  );
  return <Header overline={t('tab')} title={title} trailing={trailing} />;
}

const useStyles = createStyles(({ spacing }) => ({
  trailing: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, maxWidth: '62%' },
  pill: { alignSelf: 'center', flexShrink: 1 },
}));
