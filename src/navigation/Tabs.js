import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import ProfileScreen from '../screens/account/profile/ProfileScreen';
import EventsScreen from '../screens/events/EventsScreen';
import GuideScreen from '../screens/guide/GuideScreen';
import { listScreens } from '../screens/guide/screens';
import HomeScreen from '../screens/home/HomeScreen';
import NewsScreen from '../screens/news/NewsScreen';
import ScreenStack from './ScreenStack';
import TabBar from './TabBar';

const Tab = createBottomTabNavigator();

const INITIAL_SCREENS = {
  Home: HomeScreen,
  Guide: GuideScreen,
  Events: EventsScreen,
  News: NewsScreen,
  Profile: ProfileScreen,
};

const renderTabBar = props => <TabBar {...props} />;

export default function Tabs() {
  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      {Object.entries(INITIAL_SCREENS).map(([name, component]) => (
        <Tab.Screen key={name} name={`${name}Tab`}>
          {() => (
            <ScreenStack screens={{ [name]: component, ...listScreens }} />
          )}
        </Tab.Screen>
      ))}
    </Tab.Navigator>
  );
}
