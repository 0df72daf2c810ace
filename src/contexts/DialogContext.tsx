import {
  useCallback,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Unsubscribe} from '../types/device';
import {createRequiredContext} from './createRequiredContext';

/** Counts a dialog as open until the returned function is called. */
type RegisterDialog = () => Unsubscribe;

const [DialogContext, useRegisterDialog] =
  createRequiredContext<RegisterDialog>('DialogContext');
export {useRegisterDialog};

/** Hides `children` from screen readers under a dialog, which Paper's Modal does not. */
export function DialogProvider({children}: PropsWithChildren): ReactElement {
  const [openDialogCount, setOpenDialogCount] = useState(0);
  const registerDialog = useCallback(() => {
    setOpenDialogCount(count => count + 1);
    return () => setOpenDialogCount(count => count - 1);
  }, []);

  return (
    <DialogContext value={registerDialog}>
      <View
        aria-hidden={openDialogCount > 0}
        collapsable={false}
        style={styles.screens}>
        {children}
      </View>
    </DialogContext>
  );
}

const styles = StyleSheet.create({
  screens: {flex: 1},
});
