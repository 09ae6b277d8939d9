import { z } from 'zod';

const MAX_TOKEN_LENGTH = 1024;
const MAX_NICKNAME_LENGTH = 40;

export const DEFAULT_NICKNAME = 'My token';

/** Removes what copying adds: surrounding whitespace, zero-width characters and a leading "Bearer ". */
export function normalizeToken(text: string): string {
  return text
    .replace(/[\u200B-\u200D\u2060]/g, '')
    .trim()
    .replace(/^bearer\s+/i, '');
}

/** `My token`, or `My token 2` and so on when that is taken. */
export function getDefaultNickname(takenNicknames: string[]): string {
  let nickname = DEFAULT_NICKNAME;
  for (let suffix = 2; takenNicknames.includes(nickname); suffix += 1) nickname = `${DEFAULT_NICKNAME} ${suffix}`;
  return nickname;
}

const nicknameSchema = z.string().trim().max(MAX_NICKNAME_LENGTH, `Use at most ${MAX_NICKNAME_LENGTH} characters.`);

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
  nickname: nicknameSchema,
});

export const renameFormSchema = z.object({ nickname: nicknameSchema.min(1, 'Enter a nickname.') });

export type TokenFormValues = z.infer<typeof tokenFormSchema>;
