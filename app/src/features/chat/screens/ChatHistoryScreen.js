import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import {
  EmptyState,
  ListCard,
  ListRow,
  NavigationBar,
  PagedList,
  Screen,
  SkeletonGroup,
  SkeletonRows,
} from '../../../shared/components';
import { formatDateTime } from '../../../shared/formatDateTime';
import { navigateBack } from '../../../shared/navigation';
import { useListChatPagesInfiniteQuery } from '../api';
import { getSummaryPath } from '../navigation';

function ChatListCard({ chats }) {
  const { t, i18n } = useTranslation('chat');
  return (
    <ListCard>
      {chats.map((chat) => (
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
  );
}

export function ChatHistoryScreen() {
  const { t } = useTranslation('chat');
  const query = useListChatPagesInfiniteQuery();
  return (
    <Screen header={<NavigationBar title={t('history.title')} onBack={navigateBack} />}>
      <PagedList
        query={query}
        renderPage={(chats) => <ChatListCard chats={chats} />}
        moreLabel={t('history.more')}
        skeleton={
          <SkeletonGroup>
            <SkeletonRows rowCount={3} />
          </SkeletonGroup>
        }
        emptyState={
          <EmptyState
            title={t('history.empty.title')}
            message={t('history.empty.message')}
            action={{ label: t('chooseSituation'), onPress: () => router.dismissTo('/chat') }}
          />
        }
      />
    </Screen>
  );
}
