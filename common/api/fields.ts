import {z} from 'zod';
import {MOSQUE_IDS} from '../gates/types';
import {countCharacters} from '../text';
import {
  CATEGORIES,
  COLOURS,
  LANGUAGES,
  MAX_DESCRIPTION_LENGTH,
  MAX_NOTE_LENGTH,
} from './constants';
import {hasLink, hasPhoneNumber} from './contactDetails';
import type {TextErrorCode} from './errors';

/** Control characters other than tab and line breaks, and unpaired surrogates. */
const INVALID_CHARACTER = /(?![\t\n\r])\p{Cc}|\p{Cs}/u;

function rejectWith(code: TextErrorCode): {error: string; abort: true} {
  return {error: code, abort: true};
}

function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .refine(
      text => countCharacters(text) <= maxLength,
      rejectWith('textTooLong'),
    )
    .refine(
      text => !INVALID_CHARACTER.test(text),
      rejectWith('textContainsInvalidCharacter'),
    );
}

/** A found item's note is public, so it may not carry contact details. */
export const noteSchema = createTextSchema(MAX_NOTE_LENGTH)
  .refine(text => !hasLink(text), rejectWith('textContainsLink'))
  .refine(text => !hasPhoneNumber(text), rejectWith('textContainsPhoneNumber'));

/** A lost item's description is shown only to its owner. */
export const descriptionSchema = createTextSchema(MAX_DESCRIPTION_LENGTH);

export const idSchema = z.guid().toLowerCase();
export const languageSchema = z.enum(LANGUAGES);
export const categorySchema = z.enum(CATEGORIES);
export const colourSchema = z.enum(COLOURS);
export const mosqueIdSchema = z.enum(MOSQUE_IDS);

/**
 * Checks the format only. The server's gate dataset may be newer than the
 * app's, so a response can name a doorway that `findDoorway` does not know.
 */
export const doorwayIdSchema = z.string().regex(/^[a-z0-9-]{1,32}$/);

/** An ISO 8601 time with `Z` or an offset, from 1970 on. */
export const timestampSchema = z.iso
  .datetime({
    offset: true,
    error: 'Expected a time such as 2027-05-14T18:30:00Z. In a URL, + is %2B',
  })
  .refine(timestamp => Date.parse(timestamp) >= 0, 'Must not be before 1970');
