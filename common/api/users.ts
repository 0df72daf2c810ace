import {z} from 'zod';
import {idSchema, languageSchema} from './fields';

/** Body of `POST /users`. The same secret gives the same id and token. */
export const signInRequestSchema = z.object({
  /** 16 to 256 random printable ASCII characters, such as a version 4 UUID. */
  installSecret: z.string().regex(/^[!-~]{16,256}$/),
  language: languageSchema.default('ar'),
});
export type SignInRequest = z.input<typeof signInRequestSchema>;

export const signInResponseSchema = z.object({
  id: idSchema,
  token: z.string().min(1),
});
export type SignInResponse = z.infer<typeof signInResponseSchema>;
