import { z } from 'zod';

import { findExpressionError, findIdentifierError } from '../../sql/sqlFragment';

/** Adapts a function that returns a message or null to a zod refinement. */
export function createTextCheck(
  findError: (text: string) => string | null,
): (text: string, context: z.RefinementCtx) => void {
  return (text, context) => {
    const message = findError(text);
    if (message !== null) context.addIssue({ code: 'custom', message });
  };
}

export const identifierSchema = z.string().trim().superRefine(createTextCheck(findIdentifierError));

/** Typed SQL that may be empty and cannot end the clause or the statement around it. */
export const optionalFragmentSchema = z
  .string()
  .trim()
  .superRefine(createTextCheck((text) => (text === '' ? null : findExpressionError(text))));
