import {useEffect, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, ScrollView, StyleSheet} from 'react-native';
import {Modal, Portal} from 'react-native-paper';
import {radii, spacing} from '../utils/theme';
import {AppText} from './AppText';
import {cardStyles} from './Card';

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
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Portal>
      <Modal
        visible
        onDismiss={onDismiss}
        overlayAccessibilityLabel={t('common.closeDialog')}
        contentContainerStyle={[cardStyles.surface, styles.dialog]}>
        <ScrollView contentContainerStyle={styles.content}>
          <AppText role="heading" variant="subtitle" isCentered>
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
    </Portal>
  );
}

const styles = StyleSheet.create({
  dialog: {
    maxHeight: '90%',
    marginHorizontal: spacing.md,
    borderRadius: radii.hero,
  },
  content: {padding: spacing.lg, gap: spacing.sm},
  message: {marginBottom: spacing.sm},
});
