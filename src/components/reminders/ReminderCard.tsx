import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useReminderActions} from '../../hooks/useReminderActions';
import {isolateUserText} from '../../i18n/bidi';
import {formatDateTime, formatMakkahTimeNote} from '../../i18n/formatDate';
import {
  formatReminderGate,
  formatReminderTitle,
} from '../../i18n/formatReminder';
import type {ReminderEntry} from '../../model/reminders';
import {colors, spacing} from '../../utils/theme';
import {AppText} from '../AppText';
import {Card} from '../Card';
import {ConfirmDialog} from '../ConfirmDialog';
import {IconButton} from '../IconButton';
import {ReminderSwitch} from './ReminderSwitch';

interface ReminderCardProps {
  entry: ReminderEntry;
}

export function ReminderCard({entry}: ReminderCardProps): ReactElement {
  const {reminder, savedGate, hasPassed} = entry;
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {saveReminder, deleteReminder} = useReminderActions();
  const [isDeleteDialogOpen, setIsDeleteDialogOpen] = useState(false);

  const fireAt = new Date(reminder.fireAt);
  const title = formatReminderTitle(t, reminder);
  const dateTime = formatDateTime(t, fireAt);
  const makkahTimeNote = formatMakkahTimeNote(t, fireAt);
  const accessibleName = `${title}, ${dateTime}`;

  return (
    <Card style={styles.card}>
      <View accessible>
        <AppText variant="subtitle">{dateTime}</AppText>
        {makkahTimeNote && (
          <AppText variant="captionStrong" color="gold">
            {makkahTimeNote}
          </AppText>
        )}
        <AppText>{title}</AppText>
        <AppText variant="caption" color="textSecondary">
          {formatReminderGate(t, savedGate)}
        </AppText>
      </View>
      <View style={styles.actions}>
        <View style={styles.status}>
          {hasPassed ? (
            <AppText color="textSecondary">
              {t('paid.reminders.passed')}
            </AppText>
          ) : (
            <ReminderSwitch
              accessibilityLabel={accessibleName}
              isOn={reminder.enabled}
              onChange={enabled => saveReminder({...reminder, enabled})}
            />
          )}
        </View>
        <IconButton
          icon="edit"
          accessibilityLabel={`${t('common.edit')}: ${accessibleName}`}
          onPress={() =>
            navigation.navigate('ReminderForm', {
              savedGateId: savedGate.id,
              reminderId: reminder.id,
            })
          }
        />
        <IconButton
          icon="trash"
          color="error"
          accessibilityLabel={`${t('common.delete')}: ${accessibleName}`}
          onPress={() => setIsDeleteDialogOpen(true)}
        />
      </View>
      {isDeleteDialogOpen && (
        <ConfirmDialog
          title={t('paid.reminders.deleteTitle')}
          message={`${isolateUserText(title)}\n${dateTime}`}
          confirmLabel={t('common.delete')}
          isDestructive
          onConfirm={() => {
            setIsDeleteDialogOpen(false);
            deleteReminder(reminder.id);
          }}
          onCancel={() => setIsDeleteDialogOpen(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {paddingBottom: spacing.xs},
  actions: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: spacing.xs,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  status: {flex: 1, alignItems: 'flex-start'},
});
