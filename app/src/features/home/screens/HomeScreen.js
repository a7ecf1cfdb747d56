import { useTranslation } from 'react-i18next';

import {
  Header,
  Kkachi,
  Screen,
  Skeleton,
  SkeletonGroup,
  SkeletonRows,
  useIsShortScreen,
} from '../../../shared/components';
import { useTabData } from '../../../shared/offline';
import { useCurrentUser } from '../../../shared/session';
import { useGetHomeQuery } from '../api';
import { HomeContent } from '../components/HomeContent';
import { HomeNotices } from '../components/HomeNotices';
import { rollOverHome } from '../rollOverHome';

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
  const query = useTabData('home', useGetHomeQuery(undefined, { refetchOnFocus: true }));
  const { data, elapsedDays, error } = query;
  const home = data && rollOverHome(data, elapsedDays);
  // The empty and error states draw Kkachi themselves.
  const hasStateView = home ? !home.recommendation : Boolean(error);
  // On a short screen, notices above the recommendation would push its button out of view.
  const areNoticesBelow = useIsShortScreen() && Boolean(home?.recommendation);
  const notices = <HomeNotices query={query} />;

  return (
    <Screen hasTabBar isRefreshing={query.isRefreshing} onRefresh={query.refreshData}>
      <HomeHeader isTargetMet={home?.today.isTargetMet} hasMascot={!hasStateView} />
      {!areNoticesBelow && notices}
      {home && <HomeContent home={home} notices={areNoticesBelow && notices} />}
      {!home && !error && (
        <SkeletonGroup>
          <SkeletonRows />
          <Skeleton height={216} radius={20} />
          <SkeletonRows rowCount={3} />
        </SkeletonGroup>
      )}
    </Screen>
  );
}
