import { Tabs } from 'expo-router/js-tabs';
import { useTranslation } from 'react-i18next';

import { usePurchaseDelivery } from '../features/billing';
import { useCallRecovery } from '../features/missions';
import { FloatingTabBar } from '../shared/components';

/** These hooks re-render their component on every navigation, so it has no children. */
function RecoveryEffects() {
  useCallRecovery();
  usePurchaseDelivery();
  return null;
}

export function TabsLayout() {
  const { t } = useTranslation();
  return (
    <>
      <RecoveryEffects />
      <Tabs
        screenOptions={{ headerShown: false }}
        tabBar={(props) => <FloatingTabBar {...props} />}
      >
        <Tabs.Screen name="index" options={{ title: t('home:tab'), iconName: 'home' }} />
        <Tabs.Screen name="review" options={{ title: t('review:tab'), iconName: 'albums' }} />
        <Tabs.Screen name="missions" options={{ title: t('missions:tab'), iconName: 'people' }} />
        <Tabs.Screen
          name="progress"
          options={{ title: t('progress:tab'), iconName: 'stats-chart' }}
        />
        <Tabs.Screen name="settings" options={{ title: t('settings:tab'), iconName: 'settings' }} />
      </Tabs>
    </>
  );
}
