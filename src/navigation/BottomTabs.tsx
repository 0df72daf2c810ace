import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {CalendarScreen} from '../screens/CalendarScreen';
import {FoundFeedScreen} from '../screens/FoundFeedScreen';
import {HomeScreen} from '../screens/HomeScreen';
import {SettingsScreen} from '../screens/SettingsScreen';
import {ExternalEventListeners} from './ExternalEventListeners';
import {TabBar} from './TabBar';

export const BottomTabs = createBottomTabNavigator({
  screenOptions: {headerShown: false},
  tabBar: props => <TabBar {...props} />,
  // The tabs stay mounted under every stacked screen, so the listeners do too.
  layout: ({children}) => (
    <>
      {children}
      <ExternalEventListeners />
    </>
  ),
  screens: {
    Home: HomeScreen,
    FoundFeed: FoundFeedScreen,
    Calendar: CalendarScreen,
    Settings: SettingsScreen,
  },
});
