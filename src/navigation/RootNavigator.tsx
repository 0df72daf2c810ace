import {
  createStaticNavigation,
  type StaticParamList,
} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ReactElement} from 'react';
import {DialogProvider} from '../contexts/DialogContext';
import {useServices} from '../contexts/ServicesContext';
import {useStores} from '../contexts/StoresContext';
import {useLinkListener} from '../hooks/useIncomingLink';
import {useObservable} from '../hooks/useObservable';
import {LanguageScreen} from '../screens/LanguageScreen';
import {LimitsScreen} from '../screens/LimitsScreen';
import {WelcomeScreen} from '../screens/WelcomeScreen';
import {navigationTheme} from '../utils/libraryThemes';
import {BottomTabs} from './BottomTabs';
import {ExternalEventListeners} from './ExternalEventListeners';
import {gateScreens} from './gateScreens';
import {itemScreens} from './itemScreens';
import {paidScreens} from './paidScreens';

const RootStack = createNativeStackNavigator({
  screenOptions: {headerShown: false},
  screens: {
    Tabs: {
      screen: BottomTabs,
      // The tabs stay mounted under every stacked screen, so the listeners do too.
      layout: ({children}) => (
        <>
          {children}
          <ExternalEventListeners />
        </>
      ),
    },
    Language: LanguageScreen,
    Limits: LimitsScreen,
    ...gateScreens,
    ...paidScreens,
    ...itemScreens,
  },
});

const Navigation = createStaticNavigation(RootStack);

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StaticParamList<typeof RootStack> {}
  }
}

export function RootNavigator(): ReactElement {
  const {layoutDirection} = useServices();
  const {language} = useObservable(useStores().settings);
  useLinkListener();

  if (language === null) {
    return <WelcomeScreen />;
  }
  return (
    <DialogProvider>
      <Navigation
        theme={navigationTheme}
        direction={layoutDirection.getDirection()}
      />
    </DialogProvider>
  );
}
