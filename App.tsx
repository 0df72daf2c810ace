import type {ReactElement} from 'react';
import {StatusBar, StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {PaperProvider} from 'react-native-paper';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import {ErrorBoundary} from './src/components/ErrorBoundary';
import {AccountProvider} from './src/contexts/AccountProvider';
import {LanguageProvider} from './src/contexts/LanguageProvider';
import {LostAndFoundProvider} from './src/contexts/LostAndFoundProvider';
import {PaidTierProvider} from './src/contexts/PaidTierProvider';
import {PositionProvider} from './src/contexts/PositionContext';
import {ServicesContext} from './src/contexts/ServicesContext';
import {SnackbarProvider} from './src/contexts/SnackbarContext';
import {StoresProvider} from './src/contexts/StoresProvider';
import {RootNavigator} from './src/navigation/RootNavigator';
import type {Services} from './src/types/services';
import {paperTheme} from './src/utils/libraryThemes';
import {colors} from './src/utils/theme';

interface AppProps {
  services: Services;
}

export default function App({services}: AppProps): ReactElement {
  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar barStyle="light-content" />
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <StoresProvider>
            <LanguageProvider>
              <PaperProvider theme={paperTheme}>
                <ErrorBoundary>
                  <Features />
                </ErrorBoundary>
              </PaperProvider>
            </LanguageProvider>
          </StoresProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function Features(): ReactElement {
  return (
    <SnackbarProvider>
      <PositionProvider>
        <AccountProvider>
          <PaidTierProvider>
            <LostAndFoundProvider>
              <RootNavigator />
            </LostAndFoundProvider>
          </PaidTierProvider>
        </AccountProvider>
      </PositionProvider>
    </SnackbarProvider>
  );
}

const styles = StyleSheet.create({
  root: {flex: 1, backgroundColor: colors.background},
});
