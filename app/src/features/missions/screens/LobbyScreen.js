import { router } from 'expo-router';
import { useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import {
  Header,
  OfflineState,
  RequestErrorState,
  Screen,
  Skeleton,
  SkeletonGroup,
  SkeletonRows,
} from '../../../shared/components';
import { useRefresh } from '../../../shared/offline';
import { useDueReviewCount } from '../../review';
import { missionsApi } from '../api';
import { LobbyContent } from '../components/LobbyContent';

const RECENT_SESSION_COUNT = 20;

function LobbyOfflineState(retryProps) {
  const { t } = useTranslation('missions');
  const count = useDueReviewCount();
  const reviewAction = {
    label: t('review:reviewCount', { count }),
    onPress: () => router.navigate('/review'),
  };
  return (
    <OfflineState
      message={t('lobby.offline')}
      action={count > 0 ? reviewAction : undefined}
      {...retryProps}
    />
  );
}

export function LobbyScreen() {
  const { t } = useTranslation('missions');
  const isOnline = useSelector((state) => state.api.config.online);
  const {
    data: lobby,
    error,
    isFetching,
    refetch: refetchLobby,
  } = missionsApi.useGetMissionLobbyQuery(undefined, { refetchOnFocus: true });
  const { data: sessions, refetch: refetchSessions } = missionsApi.useListMissionSessionsQuery({
    limit: RECENT_SESSION_COUNT,
  });
  const refetch = useCallback(
    () => Promise.all([refetchLobby(), refetchSessions()]),
    [refetchLobby, refetchSessions],
  );
  const { isRefreshing, refreshData } = useRefresh(refetch);

  // The request decides, because a device that reports no network may still reach the server.
  useEffect(() => {
    if (!isOnline) refetchLobby();
  }, [isOnline, refetchLobby]);

  function renderContent() {
    const retryProps = { isRetrying: isFetching, onRetry: refetch };
    // A stored lobby is of no use offline, because everything in it starts a call.
    if (error?.kind === 'offline') return <LobbyOfflineState {...retryProps} />;
    if (error) return <RequestErrorState error={error} {...retryProps} />;
    if (lobby) {
      return <LobbyContent lobby={lobby} sessions={sessions?.items} onChange={refetch} />;
    }
    return (
      <SkeletonGroup>
        <Skeleton height={232} radius={20} />
        <Skeleton width="40%" />
        <SkeletonRows />
        <SkeletonRows />
      </SkeletonGroup>
    );
  }

  return (
    <Screen hasTabBar isRefreshing={isRefreshing} onRefresh={refreshData}>
      <Header overline={t('tab')} title={t('lobby.title')} />
      {renderContent()}
    </Screen>
  );
}
