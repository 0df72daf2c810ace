import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import App from '../../../../App';
import type {WritableObservable} from '../../../../src/utils/observable';
import type {PreviewServices} from '../services/createPreviewServices';
import type {SettingsStore} from '../settingsStore';
import {NotificationBanners} from './NotificationBanners';
import {SystemSheet, type SystemSheetContent} from './SystemSheet';

interface PhoneScreenProps {
  services: PreviewServices;
  settings: SettingsStore;
  sheet: WritableObservable<SystemSheetContent | null>;
}

/** The app, and what the operating system draws over it. */
export function PhoneScreen({
  services,
  settings,
  sheet,
}: PhoneScreenProps): ReactElement {
  // react-native-web resolves `start` and `end` styles from its own `dir` prop.
  const webProps = {dir: services.layoutDirection.getDirection()};

  return (
    <>
      <View {...webProps} style={styles.app}>
        <App services={services} />
      </View>
      <NotificationBanners
        notifications={services.notifications}
        settings={settings}
      />
      <SystemSheet sheet={sheet} />
    </>
  );
}

const styles = StyleSheet.create({app: {flex: 1}});
