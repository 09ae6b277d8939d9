import { z } from 'zod';

// Auth hashes with bcrypt, which reads at most 72 bytes.
const MAX_PASSWORD_BYTE_COUNT = 72;

export const newUserSchema = z
  .object({
    method: z.enum(['invite', 'create']),
    email: z
      .string()
      .trim()
      .toLowerCase()
      .min(1, 'Enter an email address.')
      .pipe(z.email({ pattern: z.regexes.html5Email, error: 'Enter one address, like name@example.com.' })),
    password: z.string(),
    isConfirmed: z.boolean(),
  })
  .refine(
    ({ method, password }) =>
      method === 'invite' || new TextEncoder().encode(password).length <= MAX_PASSWORD_BYTE_COUNT,
    { path: ['password'], error: `Use at most ${MAX_PASSWORD_BYTE_COUNT} characters; accents and emoji count extra.` },
  );

export type NewUserValues = z.infer<typeof newUserSchema>;
