import { router, useFocusEffect } from 'expo-router';
import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, Kkachi, ListRow, NavigationBar, Screen, Text } from '../../../shared/components';
import { navigateBack } from '../../../shared/navigation';
import { createStyles } from '../../../shared/theme';
import { SituationBrowser } from '../../situations';
import { startConversation } from '../navigation';

export function ChatLobbyScreen() {
  const { t } = useTranslation('chat');
  const styles = useStyles();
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

  return (
    <Screen hasGradient header={<NavigationBar title={t('title')} onBack={navigateBack} />}>
      <View style={styles.intro}>
        <Kkachi pose="speaking" size={80} isAnimated={false} />
        <View style={styles.labels}>
          <Text variant="heading" role="heading">
            {t('lobby.title')}
          </Text>
          <Text variant="small">{t('lobby.message')}</Text>
        </View>
      </View>
      <Card isPadded={false}>
        <ListRow
          icon="time-outline"
          tone="neutral"
          title={t('history.title')}
          onPress={() => router.navigate('/chat/history')}
        />
      </Card>
      <SituationBrowser onSelect={selectSituation} />
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  intro: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  labels: { flex: 1, gap: spacing.xs },
}));
