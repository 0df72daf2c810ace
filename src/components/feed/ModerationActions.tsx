import {REPORT_REASONS} from '@gate-finder/common/api';
import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useLostAndFound} from '../../contexts/LostAndFoundProvider';
import {useShowMessage} from '../../contexts/SnackbarContext';
import {AppButton} from '../AppButton';
import {AppDialog} from '../AppDialog';
import {ButtonRow} from '../ButtonRow';
import {ConfirmDialog} from '../ConfirmDialog';

const SUCCESS_MESSAGE_KEYS = {
  report: 'items.moderation.reported',
  block: 'items.moderation.blocked',
} as const;

type ModerationAction = keyof typeof SUCCESS_MESSAGE_KEYS;

interface ModerationActionsProps {
  itemId: string;
}

export function ModerationActions({
  itemId,
}: ModerationActionsProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const showMessage = useShowMessage();
  const {feedService} = useLostAndFound();
  const [openDialog, setOpenDialog] = useState<ModerationAction | null>(null);
  const [busyAction, setBusyAction] = useState<ModerationAction | null>(null);

  async function awaitAction(
    action: ModerationAction,
    request: Promise<void>,
  ): Promise<void> {
    setOpenDialog(null);
    setBusyAction(action);
    try {
      await request;
      showMessage(t(SUCCESS_MESSAGE_KEYS[action]));
      if (navigation.isFocused()) {
        navigation.goBack();
      }
    } catch {
      showMessage(t('items.moderation.failed'));
    }
    setBusyAction(null);
  }

  return (
    <>
      <ButtonRow>
        <AppButton
          variant="secondary"
          icon="flag"
          label={t('items.moderation.report')}
          isBusy={busyAction === 'report'}
          onPress={() => setOpenDialog('report')}
        />
        <AppButton
          variant="secondary"
          icon="block"
          label={t('items.moderation.block')}
          isBusy={busyAction === 'block'}
          onPress={() => setOpenDialog('block')}
        />
      </ButtonRow>
      {openDialog === 'report' && (
        <AppDialog
          title={t('items.moderation.reportTitle')}
          onDismiss={() => setOpenDialog(null)}>
          {REPORT_REASONS.map(reason => (
            <AppButton
              key={reason}
              variant="secondary"
              label={t(`items.moderation.reason.${reason}`)}
              onPress={() =>
                awaitAction('report', feedService.reportItem(itemId, reason))
              }
            />
          ))}
          <AppButton
            variant="link"
            label={t('common.cancel')}
            onPress={() => setOpenDialog(null)}
          />
        </AppDialog>
      )}
      {openDialog === 'block' && (
        <ConfirmDialog
          title={t('items.moderation.blockTitle')}
          message={t('items.moderation.blockMessage')}
          confirmLabel={t('items.moderation.blockConfirm')}
          isDestructive
          onConfirm={() =>
            awaitAction('block', feedService.blockPoster(itemId))
          }
          onCancel={() => setOpenDialog(null)}
        />
      )}
    </>
  );
}
