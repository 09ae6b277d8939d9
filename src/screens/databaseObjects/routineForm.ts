import { z } from 'zod';

import type { Routine } from '../../api/databaseObjects';
import { findStandardBodyError } from '../../sql/databaseObjects/routineBody';
import { ROUTINE_KINDS, SECURITY_MODES, VOLATILITIES } from '../../sql/databaseObjects/routineStatements';
import { createTextCheck, identifierSchema, optionalFragmentSchema } from './formFields';

export const ROUTINE_LANGUAGES = ['sql', 'plpgsql'] as const;

function findEmptyBodyError(body: string): string | null {
  return body.trim() === '' ? 'Write the body.' : null;
}

const attributesSchema = z.object({
  body: z.string().superRefine(createTextCheck(findEmptyBodyError)),
  security: z.enum(SECURITY_MODES),
  volatility: z.enum(VOLATILITIES),
  searchPath: z.string(),
});

export function createEditRoutineSchema({ hasStandardBody }: Routine): typeof attributesSchema {
  if (!hasStandardBody) return attributesSchema;
  return attributesSchema.extend({ body: z.string().superRefine(createTextCheck(findStandardBodyError)) });
}

export const newRoutineSchema = attributesSchema
  .extend({
    kind: z.enum(ROUTINE_KINDS),
    schemaName: z.string(),
    name: identifierSchema,
    arguments: optionalFragmentSchema,
    returnType: optionalFragmentSchema,
    language: z.enum(ROUTINE_LANGUAGES),
  })
  .refine(({ kind, returnType }) => kind === 'procedure' || returnType !== '', {
    path: ['returnType'],
    error: 'Enter a type, or void.',
  });

export type NewRoutineValues = z.infer<typeof newRoutineSchema>;
