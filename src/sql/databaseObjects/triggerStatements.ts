import { quoteIdentifier, quoteLiteral, quoteQualifiedName } from '../quoting';
import { wrapExpression } from '../sqlFragment';
import type { SqlStatement, TableName } from '../statement';

export const TRIGGER_TIMINGS = ['before', 'after', 'instead of'] as const;
export const TRIGGER_EVENTS = ['insert', 'update', 'delete', 'truncate'] as const;
export const TRIGGER_LEVELS = ['row', 'statement'] as const;
export const TRIGGER_MODES = ['enabled', 'always', 'replica', 'disabled'] as const;

export type TriggerMode = (typeof TRIGGER_MODES)[number];

const MODE_ACTIONS: Record<TriggerMode, string> = {
  enabled: 'enable',
  always: 'enable always',
  replica: 'enable replica',
  disabled: 'disable',
};

interface TriggerName extends TableName {
  name: string;
}

export interface NewTrigger extends TriggerName {
  timing: (typeof TRIGGER_TIMINGS)[number];
  events: (typeof TRIGGER_EVENTS)[number][];
  level: (typeof TRIGGER_LEVELS)[number];
  /** The WHEN expression, or '' for none. */
  condition: string;
  triggerFunction: { schemaName: string; name: string };
  functionArguments: string[];
}

export function buildCreateTriggerStatement(trigger: NewTrigger): SqlStatement {
  const { name, schemaName, tableName, timing, events, level, condition, triggerFunction, functionArguments } = trigger;
  const functionName = quoteQualifiedName(triggerFunction.schemaName, triggerFunction.name);
  const lines = [
    `create trigger ${quoteIdentifier(name)}`,
    `${timing} ${events.join(' or ')} on ${quoteQualifiedName(schemaName, tableName)}`,
    `for each ${level}`,
    condition !== '' && `when ${wrapExpression(condition)}`,
    `execute function ${functionName}(${functionArguments.map(quoteLiteral).join(', ')});`,
  ];
  return { query: lines.filter(Boolean).join('\n') };
}

export function buildSetTriggerModeStatement(trigger: TriggerName, mode: TriggerMode): SqlStatement {
  const table = quoteQualifiedName(trigger.schemaName, trigger.tableName);
  return { query: `alter table ${table}\n${MODE_ACTIONS[mode]} trigger ${quoteIdentifier(trigger.name)};` };
}

export function buildDropTriggerStatement({ name, schemaName, tableName }: TriggerName): SqlStatement {
  return { query: `drop trigger ${quoteIdentifier(name)}\non ${quoteQualifiedName(schemaName, tableName)};` };
}
