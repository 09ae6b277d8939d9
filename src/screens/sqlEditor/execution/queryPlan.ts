import { z } from 'zod';

const nodeSchema = z.looseObject({
  'Node Type': z.string(),
  'Relation Name': z.string().optional(),
  'Total Cost': z.number().optional(),
  'Plan Rows': z.number().optional(),
  'Actual Total Time': z.number().optional(),
  'Actual Rows': z.number().optional(),
  'Actual Loops': z.number().optional(),
  get Plans() {
    return z.array(nodeSchema).optional();
  },
});

const explainRowSchema = z.object({
  'QUERY PLAN': z.array(z.object({ Plan: nodeSchema, 'Execution Time': z.number().optional() })).min(1),
});

type PlanNode = z.infer<typeof nodeSchema>;

const TARGET_KEYS = ['Relation Name', 'CTE Name', 'Function Name'];
const DETAIL_KEYS = [
  'Subplan Name',
  'Index Name',
  'Index Cond',
  'Recheck Cond',
  'Hash Cond',
  'Merge Cond',
  'Join Filter',
  'Filter',
  'Rows Removed by Filter',
  'Group Key',
  'Sort Key',
  'Sort Method',
];

export interface PlanStep {
  depth: number;
  title: string;
  target: string | undefined;
  details: string[];
  cost: number | undefined;
  estimatedRowCount: number | undefined;
  /** Present with ANALYZE. Both figures are totals over all loops. */
  actual: { durationMs: number | undefined; rowCount: number } | undefined;
  /** This step's part of the plan's estimated cost, without that of its inputs: 0 to 1. */
  costShare: number;
}

export interface QueryPlan {
  /** In depth-first order. */
  steps: PlanStep[];
  executionTimeMs: number | undefined;
}

function getTitle(node: PlanNode): string {
  const nodeType = node['Node Type'];
  if (nodeType === 'ModifyTable') return String(node['Operation']);
  const joinType = node['Join Type'];
  return typeof joinType === 'string' && joinType !== 'Inner' ? `${nodeType} (${joinType.toLowerCase()})` : nodeType;
}

function getOwnCost(node: PlanNode): number {
  const inputCost = (node.Plans ?? []).reduce((sum, input) => sum + (input['Total Cost'] ?? 0), 0);
  return Math.max(0, (node['Total Cost'] ?? 0) - inputCost);
}

function flattenNodes(node: PlanNode, depth: number): { node: PlanNode; depth: number }[] {
  return [{ node, depth }, ...(node.Plans ?? []).flatMap((input) => flattenNodes(input, depth + 1))];
}

function getActualFigures(node: PlanNode): PlanStep['actual'] {
  const { 'Actual Rows': rowCount, 'Actual Loops': loopCount = 1, 'Actual Total Time': durationMs } = node;
  if (rowCount === undefined) return undefined;
  return { rowCount: Math.round(rowCount * loopCount), durationMs: durationMs && durationMs * loopCount };
}

/** Returns null unless `row` is the output of EXPLAIN (FORMAT JSON). */
export function parseQueryPlan(row: unknown): QueryPlan | null {
  const plans = explainRowSchema.safeParse(row).data?.['QUERY PLAN'];
  if (!plans) return null;

  const nodes = plans.flatMap(({ Plan }) => flattenNodes(Plan, 0));
  const totalCost = nodes.reduce((sum, { node }) => sum + getOwnCost(node), 0);
  const steps = nodes.map(({ node, depth }) => ({
    depth,
    title: getTitle(node),
    target: TARGET_KEYS.map((key) => node[key]).find((value) => typeof value === 'string'),
    details: DETAIL_KEYS.filter((key) => key in node).map((key) => `${key}: ${[node[key]].flat().join(', ')}`),
    cost: node['Total Cost'],
    estimatedRowCount: node['Plan Rows'],
    actual: getActualFigures(node),
    costShare: totalCost > 0 ? getOwnCost(node) / totalCost : 0,
  }));
  return { steps, executionTimeMs: plans[0]?.['Execution Time'] };
}
