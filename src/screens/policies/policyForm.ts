import { z } from 'zod';

import { POLICY_COMMANDS, type Policy } from '../../sql/policies/policyCatalog';
import { allowsCheck, allowsUsing } from '../../sql/policies/policyStatements';
import { findExpressionError, findIdentifierError } from '../../sql/sqlFragment';

const fieldsSchema = z.object({
  name: z.string(),
  command: z.enum(POLICY_COMMANDS),
  kind: z.enum(['permissive', 'restrictive']),
  roles: z.array(z.string()),
  using: z.string(),
  check: z.string(),
  comment: z.string().nullable(),
});

export type PolicyFormValues = z.infer<typeof fieldsSchema>;

/** An expression that the command does not allow stays in the form, and is left out of the policy. */
function convertToPolicy({ kind, using, check, ...values }: PolicyFormValues): Policy {
  return {
    ...values,
    isPermissive: kind === 'permissive',
    using: (allowsUsing(values.command) && using.trim()) || null,
    check: (allowsCheck(values.command) && check.trim()) || null,
  };
}

export const policyFormSchema = fieldsSchema
  .transform(convertToPolicy)
  .superRefine(({ name, command, using, check }, context) => {
    const errors = {
      name: findIdentifierError(name),
      using: using === null ? null : findExpressionError(using),
      check: check === null ? null : findExpressionError(check),
    };
    if (using === null && check === null) errors[allowsUsing(command) ? 'using' : 'check'] = findExpressionError('');
    for (const [field, message] of Object.entries(errors)) {
      if (message !== null) context.addIssue({ code: 'custom', path: [field], message });
    }
  });

export function getPolicyFormValues(policy: Policy | null): PolicyFormValues {
  if (!policy)
    return {
      name: '',
      command: 'SELECT',
      kind: 'permissive',
      roles: ['authenticated'],
      using: '',
      check: '',
      comment: null,
    };
  const { isPermissive, using, check, ...values } = policy;
  return {
    ...values,
    kind: isPermissive ? 'permissive' : 'restrictive',
    using: using ?? '',
    check: check ?? '',
  };
}
