import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '../../../shared/api';
import {
  Header,
  Kkachi,
  Notice,
  RequestErrorState,
  Screen,
  Skeleton,
  SkeletonGroup,
} from '../../../shared/components';
import { useLastData } from '../../../shared/offline';
import { useCurrentUser } from '../../../shared/session';
import { AnswerDeliveries } from '../../practice';
import { useGetHomeQuery } from '../api';
import { HomeContent } from '../components/HomeContent';

function getPartOfDay(hour) {
  if (hour < 5 || hour >= 18) return 'evening';
  return hour < 12 ? 'morning' : 'afternoon';
}

function HomeHeader({ isTargetMet, hasMascot }) {
  const { t } = useTranslation('home');
  const user = useCurrentUser();
  // Sign-out clears the user one render before the route guard removes this screen.
  if (!user) return null;

  const plan = [
    t(`common:languages.${user.targetLang}`),
    t(`common:goals.${user.goal}`),
    user.level,
  ];
  return (
    <Header
      overline={plan.join(' · ')}
      title={t(`greetings.${getPartOfDay(new Date().getHours())}`)}
      trailing={hasMascot && <Kkachi size={64} pose={isTargetMet ? 'celebrating' : 'idle'} />}
    />
  );
}

export function HomeScreen() {
  const { t } = useTranslation('home');
  const getErrorMessage = useErrorMessage();
  const { data, error, isFetching, refetch } = useGetHomeQuery(undefined, { refetchOnFocus: true });
  const home = useLastData('home', data);
  const [isRefreshing, setIsRefreshing] = useState(false);
  const hasFailedToLoad = !home && Boolean(error);

  useFocusEffect(
    useCallback(() => {
      refetch();
    }, [refetch]),
  );

  async function refreshHome() {
    setIsRefreshing(true);
    await refetch();
    setIsRefreshing(false);
  }

  return (
    <Screen hasTabBar isRefreshing={isRefreshing} onRefresh={refreshHome}>
      <HomeHeader isTargetMet={home?.today.isTargetMet} hasMascot={!hasFailedToLoad} />
      {home && error && (
        <Notice
          tone="warning"
          message={getErrorMessage(error)}
          action={{ label: t('common:retry'), isLoading: isFetching, onPress: refetch }}
        />
      )}
      <AnswerDeliveries />
      {home && <HomeContent home={home} />}
      {hasFailedToLoad && (
        <RequestErrorState error={error} isRetrying={isFetching} onRetry={refetch} />
      )}
      {!home && !error && (
        <SkeletonGroup>
          <Skeleton height={86} radius={16} />
          <Skeleton height={216} radius={20} />
          <Skeleton width="40%" />
          <Skeleton height={128} radius={16} />
        </SkeletonGroup>
      )}
    </Screen>
  );
}
