import Constants from 'expo-constants';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Kkachi, ListRow, NavigationBar, Screen, Section, Text } from '../../../shared/components';
import { navigateBack } from '../../../shared/navigation';
import { createStyles } from '../../../shared/theme';
import { SettingsGroup } from '../components/SettingsGroup';
import { SupportCard } from '../components/SupportCard';

const PAGES = [
  { name: 'terms', icon: 'document-text-outline', path: '/legal/terms' },
  { name: 'privacy', icon: 'shield-checkmark-outline', path: '/legal/privacy' },
  { name: 'community', icon: 'people-outline', path: '/legal/community' },
  { name: 'licences', icon: 'ribbon-outline', path: '/licences' },
];

export function AboutScreen() {
  const { t } = useTranslation('settings');
  const styles = useStyles();

  return (
    <Screen hasGradient header={<NavigationBar title={t('about.title')} onBack={navigateBack} />}>
      <View style={styles.brand}>
        <Kkachi size={104} />
        <Text variant="title">{t('common:appName')}</Text>
        <Text variant="small">
          {t('about.version', { version: Constants.expoConfig?.version })}
        </Text>
      </View>
      <SettingsGroup title={t('about.documents')}>
        {PAGES.map(({ name, icon, path }) => (
          <ListRow
            key={name}
            icon={icon}
            tone="neutral"
            title={t(`legal:${name}`)}
            onPress={() => router.navigate(path)}
          />
        ))}
      </SettingsGroup>
      <Section title={t('about.help')}>
        <SupportCard />
      </Section>
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  brand: { alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.sm },
}));
