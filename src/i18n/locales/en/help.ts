export const help = {
  title: 'Help',
  stopTitle: 'Lost? Move to the side',
  stopMessage:
    'Go with the crowd until you reach a quiet spot. Never push against it.',
  askTitle: 'Ask a guard or a guide',
  askMessage: 'Show them the gate number above.',
  askMessageNoGate: 'Show them your wristband or your hotel’s card.',
  signTitle: 'Read the nearest gate sign',
  signMessage:
    'Tell your group its number, or enter it under “I am at…” to see the way back.',
  emergencyTitle: 'Sick, hurt or in danger?',
  emergencyMessage: '{{number}} is the emergency number in Makkah and Madinah.',
  call: 'Call {{number}}',
} as const;
