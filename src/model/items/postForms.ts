import {
  CATEGORIES,
  COLOURS,
  descriptionSchema,
  mosqueIdSchema,
  noteSchema,
  timestampSchema,
} from '@gate-finder/common/api';
import {z} from 'zod';

// Each issue's `message` is an error code, which the form translates.
const categorySchema = z.enum(CATEGORIES, 'categoryRequired');
const colourSchema = z.enum(COLOURS, 'colourRequired');

const formPhotoSchema = z.object({
  /** Every status but `accepted` blocks posting, and is its own error code. */
  status: z.enum([
    'accepted',
    'photoRequired',
    'photoChecking',
    'photoShowsFace',
    'photoCheckFailed',
  ]),
  /** A new photo's file. Null keeps the photo of the post being edited. */
  fileName: z.string().nullable(),
});
export type FormPhoto = z.infer<typeof formPhotoSchema>;

export const NO_PHOTO: FormPhoto = {status: 'photoRequired', fileName: null};
export const KEPT_PHOTO: FormPhoto = {status: 'accepted', fileName: null};

export const foundFormSchema = z.object({
  photo: formPhotoSchema.superRefine(({status}, context) => {
    if (status !== 'accepted') {
      context.addIssue(status);
    }
  }),
  doorwayId: z.string('gateRequired'),
  category: categorySchema,
  colour: colourSchema,
  note: noteSchema,
});
export type FoundFormValues = z.infer<typeof foundFormSchema>;

export const lostFormSchema = z.object({
  category: categorySchema,
  colour: colourSchema,
  lostAt: z
    .string('lostAtRequired')
    .refine(
      lostAt => timestampSchema.safeParse(lostAt).success,
      'lostAtRequired',
    ),
  mosqueId: mosqueIdSchema,
  doorwayId: z.string().nullable(),
  description: descriptionSchema,
});
export type LostFormValues = z.infer<typeof lostFormSchema>;
