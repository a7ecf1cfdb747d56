import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  EmptyState,
  ListCard,
  ListRow,
  NavigationBar,
  RequestErrorState,
  Screen,
  SkeletonGroup,
  SkeletonRows,
} from '../../../shared/components';
import { formatDateTime } from '../../../shared/formatDateTime';
import { navigateBack } from '../../../shared/navigation';
import { chatApi } from '../api';
import { getSummaryPath } from '../navigation';

/** One page of the list, and below it the next page once the learner asks for it. */
function ChatPage({ cursor }) {
  const { t, i18n } = useTranslation('chat');
  const { data: page, error, isFetching, refetch } = chatApi.useListChatsQuery({ cursor });
  const [isNextPageShown, setIsNextPageShown] = useState(false);

  if (error) return <RequestErrorState error={error} isRetrying={isFetching} onRetry={refetch} />;
  if (!page) {
    return (
      <SkeletonGroup>
        <SkeletonRows rowCount={3} />
      </SkeletonGroup>
    );
  }
  if (page.items.length === 0) {
    return (
      !cursor && (
        <EmptyState
          title={t('history.empty.title')}
          message={t('history.empty.message')}
          action={{ label: t('chooseSituation'), onPress: () => router.dismissTo('/chat') }}
        />
      )
    );
  }
  return (
    <>
      <ListCard>
        {page.items.map((chat) => (
          <ListRow
            key={chat.id}
            icon={`${chat.icon}-outline`}
            title={chat.title}
            subtitle={[
              formatDateTime(chat.startedAt, i18n.language),
              t('turnCount', { count: chat.turnCount }),
            ].join(' · ')}
            onPress={() => router.navigate(getSummaryPath(chat.id))}
          />
        ))}
      </ListCard>
      {page.nextCursor &&
        (isNextPageShown ? (
          <ChatPage cursor={page.nextCursor} />
        ) : (
          <Button
            variant="text"
            label={t('history.more')}
            onPress={() => setIsNextPageShown(true)}
          />
        ))}
    </>
  );
}

export function ChatHistoryScreen() {
  const { t } = useTranslation('chat');
  return (
    <Screen header={<NavigationBar title={t('history.title')} onBack={navigateBack} />}>
      <ChatPage />
    </Screen>
  );
}
