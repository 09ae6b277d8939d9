import { z } from 'zod';

import { isApiError } from '../../api/apiError';

const MAX_NAME_LENGTH = 64;
export const MIN_PASSWORD_LENGTH = 12;

/** `String.length` counts an emoji twice. */
export function countCodePoints(text: string): number {
  return [...text].length;
}

export const newProjectFormSchema = z.object({
  organizationSlug: z.string().min(1, 'Choose an organization.'),
  name: z
    .string()
    .trim()
    .min(1, 'Enter a name.')
    .refine((name) => countCodePoints(name) <= MAX_NAME_LENGTH, `Use at most ${MAX_NAME_LENGTH} characters.`),
  password: z
    .string()
    .refine(
      (password) => countCodePoints(password) >= MIN_PASSWORD_LENGTH,
      `Use at least ${MIN_PASSWORD_LENGTH} characters.`,
    )
    .refine((password) => password === password.trim(), 'Remove the space at the start or end.'),
  /** Empty selects the platform's recommendation. */
  regionCode: z.string(),
});

export type NewProjectFormValues = z.infer<typeof newProjectFormSchema>;

interface FieldError {
  fieldName: keyof NewProjectFormValues;
  message: string;
}

export class DuplicateNameError extends Error {
  constructor(name: string) {
    super(`Organization already has a project named "${name}"`);
  }
}

const FIELD_NAMES_BY_WIRE_NAME = new Map<string, FieldError['fieldName']>([
  ['organization_slug', 'organizationSlug'],
  ['name', 'name'],
  ['db_pass', 'password'],
  ['region_selection', 'regionCode'],
]);

const WIRE_NAME_PATTERN = [...FIELD_NAMES_BY_WIRE_NAME.keys()].join('|');
// A validation message is a comma-separated list of `<field>: <problem>`.
const ISSUE_SEPARATOR = new RegExp(`,\\s*(?=(?:${WIRE_NAME_PATTERN})[\\w.]*: )`);
const ISSUE_PATTERN = /^(\w+)[\w.]*: (.+)$/s;

/** Refusals that name no field are plain sentences. */
const FIELD_NAMES_BY_SENTENCE: [RegExp, FieldError['fieldName']][] = [
  [/already exists/i, 'name'],
  [/\bpassword\b/i, 'password'],
  [/\bregion\b/i, 'regionCode'],
  [/\borganization\b/i, 'organizationSlug'],
];

function parseIssue(issue: string): FieldError[] {
  const [, wireName = '', problem = ''] = ISSUE_PATTERN.exec(issue) ?? [];
  const prefixedFieldName = FIELD_NAMES_BY_WIRE_NAME.get(wireName);
  if (prefixedFieldName) return [{ fieldName: prefixedFieldName, message: problem }];

  const fieldName = FIELD_NAMES_BY_SENTENCE.find(([pattern]) => pattern.test(issue))?.[1];
  return fieldName ? [{ fieldName, message: issue }] : [];
}

/** Assigns a failed creation to the fields that caused it. Empty when it concerns the whole request. */
export function getFieldErrors(error: Error | null): FieldError[] {
  if (error instanceof DuplicateNameError) {
    return [{ fieldName: 'name', message: 'This organization already has a project with this name.' }];
  }
  return isApiError(error, 'rejected') ? error.message.split(ISSUE_SEPARATOR).flatMap(parseIssue) : [];
}
