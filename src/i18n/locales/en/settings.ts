export const settings = {
  language: 'Language',
  languageRestart:
    'The app restarts when the writing direction changes. Your saved gate stays.',
  datasetVersion: 'Gate data {{version}}, ODbL licence',
  limits: {
    title: "What this app doesn't know",
    unmappedTitle: 'Unmapped gates',
    unmappedMessage:
      'We know {{gateNumberCount}} gate numbers, from a volunteers’ map that we have not checked on site. The mosques have more. You can still save any number.',
    closuresTitle: 'Closures',
    closuresMessage:
      'Gates and paths close for crowds, prayers and building work. Always follow the guards.',
    floorsTitle: 'Floors',
    floorsMessage:
      'We cannot tell which floor you are on. Routes run outside the building, at ground level.',
    gpsTitle: 'GPS under a roof',
    gpsMessage:
      'Indoors, your position can be far off even when it looks accurate. Trust the signs, and use “I am at…”.',
  },
} as const;
