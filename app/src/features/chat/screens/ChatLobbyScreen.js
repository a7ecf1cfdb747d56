import { router, useFocusEffect } from 'expo-router';
import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Button,
  Kkachi,
  NavigationBar,
  Screen,
  Text,
  useIsShortScreen,
} from '../../../shared/components';
import { navigateBack } from '../../../shared/navigation';
import { createStyles } from '../../../shared/theme';
import { SituationBrowser } from '../../situations';
import { startConversation } from '../navigation';

export function ChatLobbyScreen() {
  const { t } = useTranslation('chat');
  const styles = useStyles();
  const isShortScreen = useIsShortScreen();
  // Every start has a new chat id, so a double tap would open two chats with two microphones.
  const isStartingRef = useRef(false);

  useFocusEffect(
    useCallback(() => {
      isStartingRef.current = false;
    }, []),
  );

  function selectSituation({ id }) {
    if (isStartingRef.current) return;
    isStartingRef.current = true;
    startConversation(id);
  }

  const historyButton = (
    <Button
      isCompact
      variant="text"
      icon="time-outline"
      label={t('history.title')}
      style={styles.historyButton}
      onPress={() => router.navigate('/chat/history')}
    />
  );

  return (
    <Screen
      hasGradient
      header={<NavigationBar title={t('title')} trailing={historyButton} onBack={navigateBack} />}
    >
      <View style={styles.intro}>
        {!isShortScreen && <Kkachi pose="speaking" size={80} isAnimated={false} />}
        <View style={styles.labels}>
          <Text variant="heading" role="heading">
            {t('lobby.title')}
          </Text>
          <Text variant="small">{t('lobby.message')}</Text>
        </View>
      </View>
      <SituationBrowser onSelect={selectSituation} />
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  historyButton: { maxWidth: '55%', marginRight: -spacing.md },
  intro: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  labels: { flex: 1, gap: spacing.xs },
}));
