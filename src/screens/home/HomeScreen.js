import { memo } from 'react';
import { Image, StyleSheet } from 'react-native';
import logo from '../../../assets/art/mark.png';
import { useHomeQuery } from '../../api/home';
import BelowFold from '../../components/layout/BelowFold';
import Screen from '../../components/layout/Screen';
import { ScreenScroll } from '../../components/layout/scrollViews';
import QueryView from '../../components/states/QueryView';
import { CardsSkeleton } from '../../components/states/skeletons';
import { usePositionRefresh } from '../../hooks/usePositionRefresh';
import { useSearchAction } from '../../navigation/useSearchAction';
import { useNotificationsAction } from '../../navigation/useNotificationsAction';
import CategoryGrid from './CategoryGrid';
import DutyToday from './DutyToday';
import LatestNews from './LatestNews';
import NextEvents from './NextEvents';

// Memoised, because the home query's status changes under every open screen.
const HomeSections = memo(function HomeSections({ home }) {
  return (
    <>
      <DutyToday />
      <CategoryGrid categories={home.categories} />
      <BelowFold>
        <NextEvents events={home.events} />
        <LatestNews articles={home.news} />
      </BelowFold>
    </>
  );
});

export default function HomeScreen() {
  const query = useHomeQuery();
  const refresh = usePositionRefresh(query);
  return (
    <Screen
      title={query.currentData?.area.name ?? 'Civar'}
      leading={<Image source={logo} style={styles.logo} />}
      actions={[useSearchAction(), useNotificationsAction()]}
    >
      <QueryView query={query} skeleton={<CardsSkeleton height={100} />}>
        {home => (
          <ScreenScroll onRefresh={refresh}>
            <HomeSections home={home} />
          </ScreenScroll>
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  logo: { width: 32, height: 32 },
});
