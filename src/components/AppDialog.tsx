import {useEffect, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Keyboard,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
} from 'react-native';
import {Modal, Portal} from 'react-native-paper';
import {useRegisterDialog} from '../contexts/DialogContext';
import {useServices} from '../contexts/ServicesContext';
import {radii, spacing} from '../utils/theme';
import {MAX_INDENTED_FONT_SCALE} from '../utils/typography';
import {AppText} from './AppText';
import {cardStyles} from './Card';
import {DoubleTapGuard} from './DoubleTapGuard';

const MAX_HEIGHT_RATIO = 0.85;

interface AppDialogProps {
  title: string;
  message?: string;
  onDismiss(): void;
  /**
   * Choices and buttons, stacked. They render in a portal, which has the
   * services, stores and language contexts and no others.
   */
  children: ReactNode;
}

/** A dialog that is open for as long as it is mounted. */
export function AppDialog({
  title,
  message,
  onDismiss,
  children,
}: AppDialogProps): ReactElement {
  const {t} = useTranslation();
  const {screenReader} = useServices();
  const registerDialog = useRegisterDialog();
  // On iOS, Paper resolves a percentage against a wrapper of the dialog's own height.
  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_RATIO;

  useEffect(() => Keyboard.dismiss(), []);
  useEffect(() => registerDialog(), [registerDialog]);
  useEffect(() => {
    screenReader.announceMessage(title);
  }, [screenReader, title]);

  return (
    <Portal>
      <Modal
        visible
        onDismiss={onDismiss}
        overlayAccessibilityLabel={t('common.closeDialog')}
        contentContainerStyle={[
          cardStyles.surface,
          styles.dialog,
          {maxHeight},
        ]}>
        <ScrollView contentContainerStyle={styles.content}>
          <AppText
            role="heading"
            variant="subtitle"
            isCentered
            maxFontSizeMultiplier={MAX_INDENTED_FONT_SCALE}>
            {title}
          </AppText>
          {message !== undefined && (
            <AppText color="textSecondary" isCentered style={styles.message}>
              {message}
            </AppText>
          )}
          {children}
        </ScrollView>
      </Modal>
      <DoubleTapGuard />
    </Portal>
  );
}

const styles = StyleSheet.create({
  dialog: {marginHorizontal: spacing.md, borderRadius: radii.hero},
  content: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.lg,
    gap: spacing.sm,
  },
  message: {marginBottom: spacing.sm},
});
