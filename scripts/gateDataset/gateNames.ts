function collapseSpaces(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

/** "مدخل – باب السلام - 1" becomes "باب السلام". Null without a proper name. */
export function cleanArabicName(mappedName: string): string | null {
  const properName = collapseSpaces(
    mappedName
      .replaceAll('ھ', 'ه')
      .replaceAll('ی', 'ي')
      .replace(/\p{Mark}/gu, '')
      .replace(/[^ء-ي]/g, ' ')
      .replace(/(?<!\S)(مدخل النساء|مدخل|بوابة|باب)(?!\S)/g, '')
      .replaceAll('عبدال', 'عبد ال'),
  );
  return properName ? `باب ${properName}` : null;
}

/** "Bab Al Marwah 25" becomes "Al-Marwah Gate". Null without a proper name. */
export function cleanEnglishName(mappedName: string): string | null {
  const properName = collapseSpaces(
    mappedName
      .replace(/[^a-z]/gi, ' ')
      .replace(/\b(Women Entrance|Entrance|Exit|Bab|Gates?|Door)\b/gi, '')
      .replace(/\ba[lnrs] /gi, 'Al-')
      .replace(/\bBin\b/g, 'bin'),
  );
  return properName ? `${properName} Gate` : null;
}

export function formatArabicNumberName(gateNumbers: number[]): string {
  if (gateNumbers.length === 1) {
    return `باب ${gateNumbers[0]}`;
  }
  const noun = gateNumbers.length === 2 ? 'البابان' : 'الأبواب';
  return `${noun} ${gateNumbers.join('، ')}`;
}

export function formatEnglishNumberName(gateNumbers: number[]): string {
  const noun = gateNumbers.length === 1 ? 'Gate' : 'Gates';
  return `${noun} ${gateNumbers.join(', ')}`;
}
