import {countCharacters, toWesternDigits} from '@gate-finder/common/text';

export const MAX_SHOE_RACK_LENGTH = 12;

/** Returns the text to store, or null when it exceeds MAX_SHOE_RACK_LENGTH. */
export function parseShoeRack(text: string): string | null {
  const shoeRack = toWesternDigits(text).trim().replace(/\s+/g, ' ');
  return countCharacters(shoeRack) <= MAX_SHOE_RACK_LENGTH ? shoeRack : null;
}
