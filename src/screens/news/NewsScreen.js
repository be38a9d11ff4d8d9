import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import Screen, { Toolbar } from '../../components/layout/Screen';
import SegmentedControl from '../../components/SegmentedControl';
import { useSearchAction } from '../../navigation/useSearchAction';
import { AuthorList, NewsList, StoryList } from './segments';

// A tab navigator mounts each list on first use and keeps its scroll position.
const Segments = createBottomTabNavigator();

const SEGMENT_OPTIONS = { headerShown: false, tabBarPosition: 'top' };

function SegmentBar({ state, descriptors, navigation }) {
  const { t } = useTranslation();
  return (
    <Toolbar>
      <SegmentedControl
        label={t('news.segments.label')}
        options={state.routes.map(({ name, key }) => ({
          value: name,
          label: descriptors[key].options.title,
        }))}
        value={state.routes[state.index].name}
        onChange={name => navigation.navigate(name)}
      />
    </Toolbar>
  );
}

const renderSegmentBar = props => <SegmentBar {...props} />;

export default function NewsScreen({ navigation }) {
  const { t } = useTranslation();
  const savedAction = {
    icon: 'bookmark-outline',
    label: t('news.saved.title'),
    onPress: () => navigation.navigate('SavedArticles'),
  };

  return (
    <Screen title={t('tabs.news')} actions={[savedAction, useSearchAction()]}>
      <Segments.Navigator
        backBehavior="none"
        tabBar={renderSegmentBar}
        screenOptions={SEGMENT_OPTIONS}
      >
        <Segments.Screen
          name="NewsList"
          component={NewsList}
          options={{ title: t('news.segments.news') }}
        />
        <Segments.Screen
          name="StoryList"
          component={StoryList}
          options={{ title: t('news.segments.stories') }}
        />
        <Segments.Screen
          name="AuthorList"
          component={AuthorList}
          options={{ title: t('news.segments.authors') }}
        />
      </Segments.Navigator>
    </Screen>
  );
}
