export const paid = {
  tierName: 'Pro',
  getPro: 'Get Pro',
  needsPro: 'Included in Pro',
  payOnce: 'Pay once, keep it for good',
  noSubscription: 'No subscription. It never expires.',
  priceUnavailable:
    'The store did not send its price. Check your internet connection.',
  alwaysFree:
    'Finding your gate, Help, found items and the calendar are always free.',
  buy: 'Buy Pro',
  restore: 'Restore purchase',
  restoreHint: 'After a reinstall or on a new phone',
  restoring: 'Asking the store…',
  continue: 'Continue',
  unlockedTitle: 'Pro is unlocked',
  unlockedMessage:
    'Thank you. On a new phone, restore it with the same store account.',
  textTooLong: 'Too long. Use {{limit}} characters or fewer.',
  feature: {
    gates: {
      title: 'Up to {{limit}} saved gates',
      message: 'Switch between them at any time.',
    },
    reminders: {
      title: 'Reminders',
      message: 'Know when to head back to a gate.',
    },
    lostCard: {
      title: 'Lost Card',
      message: 'Ask any volunteer for help, in five languages.',
    },
    alerts: {
      title: 'Lost item alerts',
      message:
        'Post what you lost. With internet, a match reaches you in seconds while the app is open. While it is closed, that takes 15 minutes or more.',
    },
  },
  outcome: {
    restored: 'Your purchase is restored.',
    alreadyOwned: 'You already own Pro. You were not charged again.',
    cancelled: 'Purchase cancelled. You were not charged.',
  },
  problem: {
    pending: {
      title: 'Payment pending',
      message:
        'The store is waiting for payment or approval. Pro unlocks by itself after that, so do not buy it again.',
    },
    nothingToRestore: {
      title: 'Nothing to restore',
      message:
        'This store account has no purchase of Pro. Sign in to the store with the account you paid with, then try again.',
    },
    ownedWithoutReceipt: {
      title: 'Already ordered',
      message:
        'The store has your order for Pro but has not confirmed the payment. Check the order in the store, then tap “Restore purchase”.',
    },
    refused: {
      title: 'Purchase not valid',
      message:
        'The store’s receipt shows that it was refunded or is not for Pro. Your saved gates are still here.',
    },
    storeUnreachable: {
      title: 'The store could not be reached',
      message:
        'Check your internet connection and that you are signed in to the store, then try again. You never pay twice.',
    },
  },
  reminders: {
    title: 'Reminders',
    emptyTitle: 'No reminders yet',
    emptyMessage:
      'Meeting your group at a gate? Set a time and your phone will remind you, with no internet.',
    needsGate: 'Each reminder leads to a saved gate, so save a gate first.',
    add: 'Add reminder',
    limitReached:
      'You can keep {{limit}} reminders. Delete one to add another.',
    newTitle: 'New reminder',
    editTitle: 'Edit reminder',
    time: 'Time',
    inHalfHour: 'In 30 min',
    inOneHour: 'In 1 hour',
    inTwoHours: 'In 2 hours',
    timeMissing: 'Choose when to be reminded.',
    timeInPast: 'That time has passed. Choose a later one.',
    label: 'Label',
    labelHint: 'Optional. For example: Meet the group after Isha',
    gate: 'Gate',
    defaultLabel: 'Time to go to your gate',
    notificationBody: '{{gate}}. Tap to see the way.',
    on: 'On',
    off: 'Off',
    passed: 'Time has passed',
    deleteTitle: 'Delete this reminder?',
    exactAlarmsOff:
      'This phone may show reminders up to an hour late until you allow “Alarms & reminders”.',
    allowExactAlarms: 'Allow on-time reminders',
    deliveryNote:
      'Some phones deliver reminders late to save battery. Leave time to spare.',
    notificationsOff: 'Notifications off',
    notificationsOffMessage:
      'Reminders will not appear until you allow notifications.',
    requestNotifications: 'Set up notifications',
    scheduleFailed:
      'Your reminders are saved, but this phone did not schedule them.',
  },
  lostCard: {
    title: 'Lost Card',
    tile: 'Lost Card',
    line: 'I am lost. Please take me to this gate.',
    lineWithoutGate: 'I am lost. Please help me.',
    needsGate: 'Save a gate and it will appear on this card.',
    addDetails: 'Add group leader and hotel',
    editDetails: 'Edit group leader and hotel',
    formTitle: 'Card details',
    leaderContact: 'Group leader',
    leaderContactHint: 'Name and phone number, with its country code.',
    willDial: 'The card will dial {{phoneNumbers}}',
    noPhoneNumber:
      'No full phone number to call. Start it with + and the country code, and put a comma before any other number.',
    call: 'Call the group leader on {{phoneNumber}}',
    hotel: 'Hotel',
    hotelHint: 'Its name, and the street or district.',
    privacy:
      'Both are optional. They appear on your card and never leave this phone.',
  },
} as const;
