import {PaywallScreen} from '../screens/PaywallScreen';

export const paidScreens = {Paywall: PaywallScreen};
