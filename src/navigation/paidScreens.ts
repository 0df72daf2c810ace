import {LostCardFormScreen} from '../screens/LostCardFormScreen';
import {LostCardScreen} from '../screens/LostCardScreen';
import {PaywallScreen} from '../screens/PaywallScreen';
import {ReminderFormScreen} from '../screens/ReminderFormScreen';
import {RemindersScreen} from '../screens/RemindersScreen';

export const paidScreens = {
  LostCard: LostCardScreen,
  LostCardForm: LostCardFormScreen,
  Paywall: PaywallScreen,
  ReminderForm: ReminderFormScreen,
  Reminders: RemindersScreen,
};
