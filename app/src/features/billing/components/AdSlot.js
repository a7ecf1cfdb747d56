import { useIsFocused } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../../shared/components';
import { useServices } from '../../../shared/services';
import { useCurrentUser } from '../../../shared/session';
import { openPremium } from '../openPremium';

/** The `AdBanner` service for the free tier. Without the service it takes no space. */
export function AdSlot() {
  const { t } = useTranslation('billing');
  const { AdBanner, billingClient } = useServices();
  const user = useCurrentUser();
  // Home stays mounted under a loop, call or chat, where a banner must not load or play.
  const isFocused = useIsFocused();
  if (!AdBanner || user?.tier !== 'free' || !isFocused) return null;

  return (
    <View>
      <AdBanner />
      {billingClient && (
        <Button isCompact variant="text" label={t('removeAds')} onPress={openPremium} />
      )}
    </View>
  );
}
