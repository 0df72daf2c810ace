import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {CalendarScreen} from '../screens/CalendarScreen';
import {FoundFeedScreen} from '../screens/FoundFeedScreen';
import {HomeScreen} from '../screens/HomeScreen';
import {SettingsScreen} from '../screens/SettingsScreen';
import {TabBar} from './TabBar';

export const BottomTabs = createBottomTabNavigator({
  screenOptions: {headerShown: false},
  tabBar: props => <TabBar {...props} />,
  screens: {
    Home: HomeScreen,
    FoundFeed: FoundFeedScreen,
    Calendar: CalendarScreen,
    Settings: SettingsScreen,
  },
});
