import { z } from 'zod';

import type { TriggerFunction } from '../../api/databaseObjects';
import {
  TRIGGER_EVENTS,
  TRIGGER_LEVELS,
  TRIGGER_TIMINGS,
  type NewTrigger,
} from '../../sql/databaseObjects/triggerStatements';
import { identifierSchema, optionalFragmentSchema } from './formFields';

export interface TriggerValues extends Omit<NewTrigger, 'triggerFunction' | 'functionArguments'> {
  triggerFunction: TriggerFunction | null;
  /** Comma-separated. */
  functionArguments: string;
}

export const newTriggerSchema: z.ZodType<NewTrigger, TriggerValues> = z
  .object({
    schemaName: z.string(),
    tableName: z.string().min(1, 'Choose a table.'),
    name: identifierSchema,
    timing: z.enum(TRIGGER_TIMINGS),
    events: z.array(z.enum(TRIGGER_EVENTS)).min(1, 'Choose at least one event.'),
    level: z.enum(TRIGGER_LEVELS),
    condition: optionalFragmentSchema,
    triggerFunction: z
      .custom<TriggerFunction | null>()
      .pipe(z.object({ oid: z.number(), schemaName: z.string(), name: z.string() }, 'Choose a function.')),
    functionArguments: z
      .string()
      .transform((text) => (text.trim() === '' ? [] : text.split(',').map((argument) => argument.trim()))),
  })
  .refine(({ events, level }) => level === 'statement' || !events.includes('truncate'), {
    path: ['level'],
    error: 'A truncate trigger runs once for each statement.',
  })
  .refine(({ timing, level }) => timing !== 'instead of' || level === 'row', {
    path: ['level'],
    error: 'An "instead of" trigger runs for each row.',
  })
  .refine(({ timing, condition }) => timing !== 'instead of' || condition === '', {
    path: ['condition'],
    error: 'An "instead of" trigger can\'t have a condition.',
  });

interface TriggerTemplate {
  id: string;
  label: string;
  description: string;
  values: Partial<TriggerValues> & Pick<TriggerValues, 'name' | 'timing' | 'events'>;
}

const TIMESTAMP_TRIGGER_TEMPLATE: TriggerTemplate = {
  id: 'timestamp',
  label: 'Keep a timestamp current',
  description: 'Changes a row before each update is stored.',
  values: { name: 'set_updated_at', timing: 'before', events: ['update'] },
};

export const TRIGGER_TEMPLATES: TriggerTemplate[] = [
  TIMESTAMP_TRIGGER_TEMPLATE,
  {
    id: 'validation',
    label: 'Validate rows',
    description: 'Checks a new or changed row before it is stored.',
    values: { name: 'validate_row', timing: 'before', events: ['insert', 'update'] },
  },
  {
    id: 'audit',
    label: 'Record changes',
    description: 'Runs after each insert, update and delete.',
    values: { name: 'record_change', timing: 'after', events: ['insert', 'update', 'delete'] },
  },
  {
    id: 'sign-up',
    label: 'React to a sign-up',
    description: 'Runs after a user is added to auth.users. If it fails, the sign-up fails.',
    values: { name: 'on_user_created', schemaName: 'auth', tableName: 'users', timing: 'after', events: ['insert'] },
  },
];

export function getTriggerValues(templateId: string, schemaName: string): TriggerValues {
  const template = TRIGGER_TEMPLATES.find(({ id }) => id === templateId) ?? TIMESTAMP_TRIGGER_TEMPLATE;
  return {
    schemaName,
    tableName: '',
    level: 'row',
    condition: '',
    triggerFunction: null,
    functionArguments: '',
    ...template.values,
  };
}
