import {countCharacters} from '@gate-finder/common/text';
import {z} from 'zod';

/** A form's line of text: whitespace is collapsed, then the length is checked. */
export function createLineSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .overwrite(text => text.trim().replace(/\s+/g, ' '))
    .refine(text => countCharacters(text) <= maxLength);
}
