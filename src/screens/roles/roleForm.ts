import { z } from 'zod';

import type { RoleSettings } from '../../sql/roles/roleStatements';
import { findIdentifierError } from '../../sql/sqlFragment';

const MIN_PASSWORD_LENGTH = 12;
const NO_CONNECTION_LIMIT = -1;

export const roleFormSchema = z.object({
  name: z
    .string()
    .trim()
    .superRefine((name, context) => {
      const message = findIdentifierError(name);
      if (message !== null) context.addIssue({ code: 'custom', message });
    }),
  /** Empty keeps the current password. */
  password: z
    .string()
    .regex(/^[\x20-\x7E]*$/, 'Use letters, digits and symbols without accents.')
    .refine(
      (password) => password === '' || password.length >= MIN_PASSWORD_LENGTH,
      `Use at least ${MIN_PASSWORD_LENGTH} characters.`,
    ),
  connectionLimit: z
    .string()
    .trim()
    .regex(/^\d{0,9}$/, 'Enter a whole number, or leave it empty for no limit.')
    .transform((text) => (text === '' ? NO_CONNECTION_LIMIT : Number(text))),
  canLogin: z.boolean(),
  inheritsPrivileges: z.boolean(),
  canCreateDatabases: z.boolean(),
  canCreateRoles: z.boolean(),
  bypassesRowSecurity: z.boolean(),
  canReplicate: z.boolean(),
});

export type RoleFormOutput = z.output<typeof roleFormSchema>;

export function getRoleFormValues({ connectionLimit, ...settings }: RoleSettings): z.input<typeof roleFormSchema> {
  return {
    ...settings,
    password: '',
    connectionLimit: connectionLimit === NO_CONNECTION_LIMIT ? '' : String(connectionLimit),
  };
}
