import {useEffect} from 'react';
import {AppRegistry} from 'react-native';
import App from './App';
import {name as appName} from './app.json';
import {runBackgroundPoll} from './src/services/alerts/runBackgroundPoll';
import {nativeServices} from './src/services/native';
import {registerHeadlessTask} from './src/services/native/backgroundFetch';
import {emitLaunchUrl, registerUrlListener} from './src/services/native/links';
import {
  emitLaunchPress,
  registerPressListeners,
} from './src/services/native/notificationPresses';

function Root() {
  // On Android one runtime outlives many activities, and each mounts Root anew.
  useEffect(() => {
    emitLaunchUrl();
    emitLaunchPress();
  }, []);

  return <App services={nativeServices} />;
}

registerUrlListener();
registerPressListeners();
registerHeadlessTask(() => runBackgroundPoll(nativeServices));
AppRegistry.registerComponent(appName, () => Root);
