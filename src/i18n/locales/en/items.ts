export const items = {
  category: {
    shoes: 'Shoes',
    bag: 'Bag',
    phone: 'Phone',
    wallet: 'Wallet',
    keys: 'Keys',
    document: 'Document',
    clothing: 'Clothing',
    other: 'Other item',
  },
  colour: {
    black: 'Black',
    white: 'White',
    grey: 'Grey',
    brown: 'Brown',
    beige: 'Beige',
    red: 'Red',
    orange: 'Orange',
    yellow: 'Yellow',
    green: 'Green',
    blue: 'Blue',
    purple: 'Purple',
    pink: 'Pink',
    gold: 'Gold',
    silver: 'Silver',
    other: 'Other colour',
  },
  status: {
    queued: 'Queued',
    refused: 'Not sent',
    waiting: 'Waiting for its owner',
    returned: 'Returned',
    removed: 'No longer shown',
    open: 'Looking for it',
    found: 'Resolved',
    closed: 'Closed after 30 days',
    newMatch: 'New',
    nearbyMatch: 'Near where you lost it',
  },
  feed: {
    title: 'Found items',
    reportFound: 'Report found item',
    reportLost: 'I lost something',
    anyGate: 'Any gate',
    anyCategory: 'Any item',
    emptyTitle: 'No found items here yet',
    emptyMessage: 'Ask the guard at the gate too. Not everything is posted.',
    clearFilters: 'Show all items',
    refusedNotice: 'A post was not sent',
    refusedAdvice: 'See why, and correct it',
  },
  list: {
    lastUpdated: 'Last updated {{time}}',
    failedTitle: 'No connection to the server',
    failedMessage: 'Check your internet connection and try again.',
    retryHint: 'Could not update. Tap to try again.',
    loadMore: 'Load more',
  },
  item: {
    title: 'Found item',
    photo: 'Photo: {{title}}',
    posted: 'Posted {{time}}',
    askGuard: 'Ask the guard at this gate, and show this photo.',
    guide: 'Guide me there',
    unknownGate: 'This gate is not on your map yet. Update the app to see it.',
    returnedMessage: 'This item has been returned to its owner.',
    staleMessage: 'No connection to the server. This post may have changed.',
    goneTitle: 'This post is no longer available',
    goneMessage: 'It was deleted, or it is more than 14 days old.',
  },
  moderation: {
    report: 'Report post',
    reportTitle: 'What is wrong with this post?',
    reason: {
      showsPerson: 'It shows a person',
      personalData: 'It shows personal details',
      offensive: 'It is offensive',
      spam: 'It is false or an advert',
      other: 'Something else',
    },
    reported:
      'Thank you. We will review the post, and you will not see it again.',
    block: 'Block poster',
    blockTitle: 'Block this poster?',
    blockMessage:
      'You will not see their posts again, even if one matches something you lost. This cannot be undone.',
    blockConfirm: 'Block',
    blocked: 'The poster is blocked.',
    failed: 'That was not sent. Check your connection and try again.',
  },
  form: {
    foundTitle: 'Report found item',
    lostTitle: 'Report lost item',
    editTitle: 'Edit post',
    submit: 'Post',
    guardAdvice:
      'Do not take the item away. Leave it with the guard at the gate.',
    photoLabel: 'Photo',
    photoHint:
      'The item only, with no people. Show a wallet, phone or document closed or face down.',
    keepPhoto: 'Keep the current photo',
    privacyAdvice:
      'Photograph it closed or face down, so that no name, number or card shows.',
    categoryLabel: 'What is it?',
    colourLabel: 'Colour',
    foundGateLabel: 'Gate where it is held',
    nearestGateHint:
      'This gate is nearest to you. Check the number on its sign.',
    chooseGate: 'Choose a gate',
    noteLabel: 'Note (optional)',
    noteHint: 'Everyone can read it. No links or phone numbers.',
    lostAdvice:
      'We alert you when an item of this kind and colour is posted. The search closes after 30 days, and you can reopen it.',
    lostSaved: 'Saved. You can follow it in “My posts”.',
    lostAtLabel: 'When did you lose it?',
    lostAtHint:
      'Only items posted after this time match. If unsure, choose an earlier time.',
    lostAt: {hourAgo: '1 hour ago', today: 'Today', yesterday: 'Yesterday'},
    mosqueLabel: 'Where did you lose it?',
    lostGateLabel: 'Nearest gate (optional)',
    noGate: 'I am not sure',
    descriptionLabel: 'Description (optional)',
    descriptionHint: 'Only you can read it.',
  },
  terms: {
    title: 'Before your first post',
    message:
      'Post objects only: no people, personal details, adverts or anything offensive. We remove posts that break the terms of use, and may ban the poster.',
    read: 'Read the terms of use',
    accept: 'Accept and continue',
  },
  myPosts: {
    title: 'My posts',
    kind: {found: 'Found item', lost: 'Lost item'},
    emptyTitle: 'No posts yet',
    emptyMessage: 'What you report as found or lost appears here.',
    queuedMessage:
      'Saved on this phone. It is sent when the app is open and online.',
    markReturned: 'Mark returned',
    markWaiting: 'Not returned yet',
    markResolved: 'Mark resolved',
    reopen: 'Reopen',
    discardChanges: 'Undo my change',
    deleteTitle: 'Delete this post?',
    deleteMessage: '{{title}}. This cannot be undone.',
    deleteConfirm: 'Delete post',
  },
  matches: {
    title: 'Possible matches',
    show: 'Possible matches: {{matchCount}}',
    newCount_one: '{{count}} new match',
    newCount_other: '{{count}} new matches',
    notificationTitle: 'This may be what you lost',
    channelName: 'Lost item matches',
    emptyTitle: 'No matches yet',
    emptyMessage:
      'We keep looking. Ask at the mosque’s lost property office too.',
    endedTitle: 'This search has ended',
    notificationsOffMessage:
      'You will see new matches only when you open the app.',
  },
  errors: {
    photoRequired: 'Add a photo of the item.',
    photoChecking: 'Checking the photo…',
    photoShowsFace: 'Photos must show objects only',
    photoCheckFailed:
      'The photo could not be checked, so it cannot be posted. Try again, or use another photo.',
    photoMissing:
      'The photo is no longer on this phone. Edit the post and add it again.',
    photoInvalid: 'The photo could not be read. Edit the post and use another.',
    photoTooLarge: 'The photo is too large. Edit the post and use another.',
    requestTooLarge: 'The post is too large. Edit it and use another photo.',
    categoryRequired: 'Choose what the item is.',
    colourRequired: 'Choose a colour.',
    gateRequired: 'Choose the gate where the item is held.',
    lostAtRequired: 'Choose when you lost it.',
    lostAtInFuture:
      'That time has not come yet. Check your phone’s clock, and choose an earlier time.',
    textTooLong: 'This text is too long. Shorten it.',
    textContainsLink:
      'Remove the link or email address. Notes are public, and links are used for scams.',
    textContainsPhoneNumber:
      'Remove the phone number or other long number. Everyone can read this note.',
    textContainsInvalidCharacter:
      'The text has a character that cannot be sent. Type it again.',
    doorwayNotInMosque:
      'The server does not know this gate. Choose another close by.',
    entitlementRequired:
      'Lost item alerts are part of Pro. Restore your purchase in Settings, then try again.',
    receiptUnverifiable:
      'Your purchase could not be verified. Restore it in Settings, then try again.',
    purchasePending:
      'The store has not completed your payment yet. Try again later.',
    tooManyLostItems:
      'You have too many open lost items. Resolve or delete one, then try again.',
    accountBanned: 'This account can no longer post.',
    itemRemoved:
      'This post has expired or was removed, so it cannot be changed.',
    notFound: 'This post no longer exists on the server. You can delete it.',
    unknown:
      'The server did not accept this. Check the details, or update the app.',
  },
} as const;
