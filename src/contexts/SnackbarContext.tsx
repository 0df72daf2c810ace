import {
  useCallback,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import {StyleSheet} from 'react-native';
import {Portal, Snackbar} from 'react-native-paper';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {AppText} from '../components/AppText';
import {radii} from '../utils/theme';
import {createRequiredContext} from './createRequiredContext';
import {useServices} from './ServicesContext';

const MESSAGE_DURATION_MS = 7000;

type ShowMessage = (message: string) => void;

const [SnackbarContext, useShowMessage] =
  createRequiredContext<ShowMessage>('SnackbarContext');
export {useShowMessage};

/** Shows one message at a time, at the top, where no keyboard covers it. */
export function SnackbarProvider({children}: PropsWithChildren): ReactElement {
  const {screenReader} = useServices();
  const insets = useSafeAreaInsets();
  const [message, setMessage] = useState<string | null>(null);

  const showMessage = useCallback(
    (newMessage: string) => {
      setMessage(newMessage);
      screenReader.announceMessage(newMessage);
    },
    [screenReader],
  );

  return (
    <SnackbarContext value={showMessage}>
      {children}
      {message !== null && (
        <Portal>
          <Snackbar
            key={message}
            visible
            duration={MESSAGE_DURATION_MS}
            onDismiss={() => setMessage(null)}
            accessibilityLiveRegion="none"
            pointerEvents="none"
            wrapperStyle={{top: insets.top, bottom: undefined}}
            style={styles.snackbar}>
            <AppText variant="bodyStrong" color="onAccent">
              {message}
            </AppText>
          </Snackbar>
        </Portal>
      )}
    </SnackbarContext>
  );
}

const styles = StyleSheet.create({
  snackbar: {borderRadius: radii.md},
});
