import {z} from 'zod';

const configSchema = z.object({
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'Must be a postgres:// URL'),
  PHOTO_DIRECTORY: z.string(),
  HOST: z.string().optional(),
  PORT: z.coerce.number().int().min(0).max(65535).default(3000),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(1).default(10),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  WRITE_RATE_LIMIT: z.coerce.number().int().min(1).default(300),
  SIGN_IN_RATE_LIMIT: z.coerce.number().int().min(1).default(10_000),
  CONTACT_EMAIL: z.email().optional(),
  APP_STORE_ROOT_CERTIFICATE_PATH: z.string().optional(),
  PLAY_PUBLIC_KEY: z.base64().optional(),
  LOG_LEVEL: z.enum(['info', 'warn', 'error', 'silent']).default('info'),
});
export type Config = z.infer<typeof configSchema>;

/** An empty variable counts as unset. An error names variables, never values. */
export function parseConfig(environment: NodeJS.Dict<string>): Config {
  const variables = Object.entries(environment).filter(([, value]) => value);
  const result = configSchema.safeParse(Object.fromEntries(variables));
  if (!result.success) {
    const problems = result.error.issues.map(
      issue => `${issue.path.join('.')}: ${issue.message}`,
    );
    throw new Error(`Invalid configuration. ${problems.join('. ')}`);
  }
  return result.data;
}

/** Runs the first use of a variable, and names the variable if that fails. */
export async function checkVariable<Result>(
  variableName: keyof Config,
  firstUse: () => Result | Promise<Result>,
): Promise<Result> {
  try {
    return await firstUse();
  } catch (error) {
    // A refused connection to a host with several addresses has only a code.
    const {message, code} = error as NodeJS.ErrnoException;
    throw new Error(
      `Invalid configuration. ${variableName}: ${message || code}`,
    );
  }
}
