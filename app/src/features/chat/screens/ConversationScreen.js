import { Stack, router, useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import {
  NavigationBar,
  RequestErrorState,
  Screen,
  Skeleton,
  SkeletonGroup,
  useIsShortScreen,
} from '../../../shared/components';
import { navigateBack } from '../../../shared/navigation';
import { ConversationView } from '../components/ConversationView';
import { StageSkeleton } from '../components/Stage';
import { isFinished } from '../conversation/conversationMachine';
import { useConversation } from '../hooks/useConversation';
import { getSummaryPath } from '../navigation';

export function ConversationScreen() {
  const { t } = useTranslation('chat');
  const { chatId, situationId } = useLocalSearchParams();
  const isShortScreen = useIsShortScreen();
  const session = useConversation({ chatId, situationId });
  const { conversation, state } = session;
  const isSummaryDue = isFinished(state);

  useEffect(() => {
    if (isSummaryDue) router.replace(getSummaryPath(chatId));
  }, [chatId, isSummaryDue]);

  if (state.chat) {
    return (
      <>
        {/* A swipe from the edge would leave without the summary. */}
        <Stack.Screen options={{ gestureEnabled: false }} />
        <ConversationView {...session} onEnd={conversation.end} />
      </>
    );
  }
  return (
    <Screen hasGradient header={<NavigationBar title={t('title')} onClose={navigateBack} />}>
      {state.loadError ? (
        <RequestErrorState error={state.loadError} onRetry={conversation.loadChat} />
      ) : (
        <SkeletonGroup>
          <StageSkeleton isCompact={isShortScreen} />
          <Skeleton height={104} radius={16} />
          <Skeleton width="70%" height={48} radius={16} />
        </SkeletonGroup>
      )}
    </Screen>
  );
}
