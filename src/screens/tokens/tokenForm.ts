import { z } from 'zod';

const MAX_TOKEN_LENGTH = 1024;
const MAX_NICKNAME_LENGTH = 40;

/** Removes what copying adds: surrounding whitespace, zero-width characters and a leading "Bearer ". */
export function normalizeToken(text: string): string {
  return text
    .replace(/[\u200B-\u200D\u2060]/g, '')
    .trim()
    .replace(/^bearer\s+/i, '');
}

export const tokenFormSchema = z.object({
  token: z
    .string()
    .transform(normalizeToken)
    .pipe(
      z
        .string()
        .min(1, 'Paste your token.')
        .max(MAX_TOKEN_LENGTH, 'This is too long to be a token. Copy only the token.')
        // Anything else is not valid in an HTTP header.
        .regex(/^[\x21-\x7E]*$/, 'A token has no spaces, line breaks or accents. Copy it again.'),
    ),
  nickname: z.string().trim().max(MAX_NICKNAME_LENGTH, `Use at most ${MAX_NICKNAME_LENGTH} characters.`),
});

export type TokenFormValues = z.infer<typeof tokenFormSchema>;
