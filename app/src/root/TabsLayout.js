import { Tabs } from 'expo-router/js-tabs';
import { useTranslation } from 'react-i18next';

import { FloatingTabBar } from '../shared/components';

export function TabsLayout() {
  const { t } = useTranslation();
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <FloatingTabBar {...props} />}>
      <Tabs.Screen name="index" options={{ title: t('home:tab'), iconName: 'home' }} />
      <Tabs.Screen name="review" options={{ title: t('review:tab'), iconName: 'albums' }} />
      <Tabs.Screen name="settings" options={{ title: t('settings:tab'), iconName: 'settings' }} />
    </Tabs>
  );
}
