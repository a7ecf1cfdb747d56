import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, NavigationBar, Screen, Text, useIsShortScreen } from '../../../shared/components';
import { createStyles } from '../../../shared/theme';
import { LanguageToggle } from '../components/LanguageToggle';
import { WelcomeIllustration } from '../components/WelcomeIllustration';

export function WelcomeScreen() {
  const { t } = useTranslation('auth');
  const styles = useStyles();
  const isShortScreen = useIsShortScreen();

  return (
    <Screen
      hasGradient
      contentStyle={styles.content}
      header={
        <NavigationBar trailing={<LanguageToggle />}>
          <Text variant="heading">{t('common:appName')}</Text>
        </NavigationBar>
      }
      footer={
        <>
          <Button label={t('welcome.signUp')} onPress={() => router.navigate('/sign-up')} />
          <Button
            variant="text"
            label={t('welcome.signIn')}
            onPress={() => router.navigate('/sign-in')}
          />
        </>
      }
    >
      <WelcomeIllustration />
      <View style={styles.pitch}>
        <Text variant={isShortScreen ? 'title' : 'display'} role="heading" align="center">
          {t('welcome.title')}
        </Text>
        <Text variant={isShortScreen ? 'small' : 'body'} align="center">
          {t('welcome.message')}
        </Text>
      </View>
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  content: { justifyContent: 'center' },
  pitch: { alignSelf: 'center', gap: spacing.md, maxWidth: 320 },
}));
