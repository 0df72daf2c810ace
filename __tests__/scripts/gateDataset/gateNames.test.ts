import {
  cleanArabicName,
  cleanEnglishName,
} from '../../../scripts/gateDataset/gateNames';

describe('cleanArabicName', () => {
  it.each([
    ['باب الملك فھد - 79', 'باب الملك فهد'],
    ['باب الملك عبدالعزیز (1)', 'باب الملك عبد العزيز'],
    ['مدخل – باب السلام - 1', 'باب السلام'],
    ['باب أحد - 23 - مدخل النساء', 'باب أحد'],
    ['باب النساء - 39', 'باب النساء'],
    ['بوابة العقّيق', 'باب العقيق'],
    ['باب 35', null],
  ])('turns "%s" into %p', (mappedName, expected) => {
    expect(cleanArabicName(mappedName)).toBe(expected);
  });
});

describe('cleanEnglishName', () => {
  it.each([
    ['Bab Al Marwah 25', 'Al-Marwah Gate'],
    ['Entrance - As-Salam Gate - 1', 'Al-Salam Gate'],
    [
      'Othman Bin Affan Gates - 24, 25 - Women Entrance',
      'Othman bin Affan Gate',
    ],
    ['Gate 84', null],
  ])('turns "%s" into %p', (mappedName, expected) => {
    expect(cleanEnglishName(mappedName)).toBe(expected);
  });
});
