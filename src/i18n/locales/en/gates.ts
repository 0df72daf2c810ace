export const gates = {
  mosque: {
    makkah: 'Grand Mosque',
    madinah: 'Prophet’s Mosque',
  },
  city: {
    makkah: 'Makkah',
    madinah: 'Madinah',
  },
  properName: '{{nameEn}}',
  numberedName_one: 'Gate {{numbers}}',
  numberedName_other: 'Gates {{numbers}}',
  womenEntrance: 'Women’s entrance',
  wheelchairAccess: 'Wheelchair access',
  yourGate: 'Your gate',
  dialTitle: 'Way to the gate',
  emptyTitle: 'No gate saved yet',
  emptyMessage:
    'Save the gate you enter by. We will lead you back to it, with no internet.',
  savedGateUnreadable:
    'Your saved gate could not be read. Please save it again.',
  scanAction: 'Scan',
  pickAction: 'Pick',
  saveGate: 'Save gate',
  saveNumber: 'Save gate {{number}}',
  pickFromList: 'Pick from list',
  pickTitle: 'Pick your gate',
  searchLabel: 'Gate number or name',
  noResultsTitle: 'No gate found',
  noResultsMessage: 'Check the mosque, or type only the number on the sign.',
  positionUnknown: 'Position unknown',
  requestLocation: 'Use my location',
  locationAdvice: {
    granted: 'Looking for GPS. It works best under open sky.',
    requestable:
      'Location finds the gates near you. It never leaves this phone.',
    blocked: 'Allow location for this app in your phone’s settings.',
    approximate:
      'Gates are close together. Turn on precise location in settings.',
    unavailable:
      'No GPS signal. Check that your phone’s location is switched on.',
  },
  notOnMap: 'Not on our map',
  unmappedTitle: 'Gate {{number}} is not on our map',
  unmappedTryAnother:
    'Gate {{number}} is not on our map. Use the number of another gate close by.',
  tieByDistance:
    'We will lead you to a gate close to it. This one is nearest to you now. Confirm it, or pick another.',
  tieByNumber:
    'We will lead you to a gate close to it. This one is only closest in number, so check the signs around you before you confirm.',
  confirmNear: 'It is near {{name}}',
  nearDoorway: 'Near {{name}}',
  replaceTitle: 'Replace your saved gate?',
  replaceMessage: '{{newGate}} will replace {{oldGate}}.',
  replace: 'Replace',
  keepBoth: 'Keep both with Pro',
  chooseReplacementTitle: 'Which gate should it replace?',
  chooseReplacementMessage:
    'You can keep {{limit}} gates. Tap one to replace it with {{newGate}}.',
  savedGatesTitle: 'Saved gates',
  savedGatesHint: 'Tap a gate to be guided to it. {{used}} of {{limit}} saved.',
  switchGate: 'Switch gate',
  addGate: 'Add a gate',
  active: 'Active',
  deleteGate: 'Delete this gate',
  deleteNamed: 'Delete {{name}}',
  deleteTitle: 'Delete {{name}}?',
  deleteMessage: 'Its notes, photo and reminders are deleted with it.',
  detailsTitle: 'Gate details',
  detailsPrivacy:
    'These notes are optional. They are saved as you go, and never leave this phone.',
  floorLabel: 'Floor',
  floor: {
    basement: 'Basement',
    ground: 'Ground floor',
    first: 'First floor',
    second: 'Second floor',
    roof: 'Roof',
  },
  shoeRackLabel: 'Shoe rack number',
  shoeRackValue: 'Shoe rack\u00a0{{shoeRack}}',
  shoeRackTooLong: 'Too long to save. Use {{limit}} characters or fewer.',
  photoLabel: 'Private photo',
  photoDescription: 'Your photo of this gate',
  removePhoto: 'Remove photo',
  scan: {
    title: 'Scan the gate sign',
    hint: 'Point the camera at the gate’s number.',
    read: 'Read the sign',
    reading: 'Reading…',
    again: 'Scan again',
    matchTitle: 'Does the sign say {{number}}?',
    noMatchTitle: 'No gate sign recognised',
    noMatchMessage:
      'Move closer, so that only one gate number is in view, or pick from the list.',
    failedTitle: 'The sign could not be read',
    failedMessage:
      'The camera or the text reader did not work. Scan again, or pick from the list.',
    mosqueTitle: 'Which mosque are you at?',
    mosqueMessage: 'The two mosques share many gate numbers.',
    unmappedCanSave:
      'If that is the number on the sign, you can still save it.',
    unmappedRescan: 'Scan the sign of another gate close by.',
    cameraTitle: 'The camera is needed to scan',
    cameraReason:
      'It reads the number on the gate’s sign. The picture is read on this phone and then deleted.',
  },
  manualPosition: {
    title: 'I am at…',
    explanation:
      'Give the number on the sign nearest to you. No location permission is needed, and your saved gate stays the same.',
    scan: 'Scan the nearest sign',
    confirm: 'I am at this gate',
    marwah: 'Marwah',
    marwahDescription: 'Where Umrah ends',
  },
  share: {
    title: 'Share this gate',
    send: 'Send as a message',
    message: 'Meet at {{gate}}, {{mosque}}, {{city}}.',
    codeLabel: 'QR code of this gate',
    explanation:
      'Anyone with this app can point their phone’s camera at the code to save this gate. No internet is needed.',
    failed: 'Sharing did not open. Show the code instead.',
  },
  link: {
    saveTitle: 'Save this shared gate?',
    failedTitle: 'This link cannot be opened',
    malformed:
      'The link is incomplete or damaged. Ask the sender for the gate number.',
    unknownGate:
      'The link names a gate that this app does not know. Ask the sender for the gate number.',
  },
} as const;
