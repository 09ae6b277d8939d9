/** Foreign keys as pairs of table indexes. */
export type IndexPairs = [sourceIndex: number, targetIndex: number][];

/** Returns a seeded generator of integers from 0 to `limit` - 1 (Park-Miller). */
export function createRandomIndex(seed: number): (limit: number) => number {
  let state = seed;
  return (limit) => {
    state = (state * 48271) % 2147483647;
    return state % limit;
  };
}

const CLUSTER_SIZE = 12;

type GetTargets = (index: number, getRandomIndex: (limit: number) => number, earlierPairs: IndexPairs) => number[];

/** For each shape, the earlier tables that table `index` refers to. */
const TARGETS_BY_SHAPE = {
  // Preferential attachment: a table that is used often gains more users.
  hubs: (index, getRandomIndex, earlierPairs) =>
    Array.from({ length: index % 3 === 0 ? 2 : 1 }, () =>
      earlierPairs.length > 0 && getRandomIndex(3) > 0
        ? (earlierPairs[getRandomIndex(earlierPairs.length)]?.[1] ?? 0)
        : getRandomIndex(index),
    ),
  chains: (index, getRandomIndex) => (getRandomIndex(40) === 0 ? [] : [index - 1]),
  clusters: (index, getRandomIndex) => {
    const offset = index % CLUSTER_SIZE;
    if (offset === 0) return [getRandomIndex(index)];
    return Array.from({ length: 3 }, () => index - 1 - getRandomIndex(offset));
  },
  unrelated: (index, getRandomIndex) => (getRandomIndex(5) === 0 ? [getRandomIndex(index)] : []),
  random: (index, getRandomIndex) => Array.from({ length: index % 3 === 0 ? 2 : 1 }, () => getRandomIndex(index)),
  // A multi-tenant application: most tables point to the tenant, many to the user, and some to a table of their module.
  tenants: (index, getRandomIndex) => [
    ...(getRandomIndex(10) < 7 ? [0] : []),
    ...(index > 1 && getRandomIndex(10) < 4 ? [1] : []),
    ...(getRandomIndex(10) < 6 ? [index - 1 - getRandomIndex(Math.min(index, CLUSTER_SIZE))] : []),
  ],
} satisfies Record<string, GetTargets>;

export type SchemaShape = keyof typeof TARGETS_BY_SHAPE;

export const SCHEMA_SHAPES = Object.keys(TARGETS_BY_SHAPE) as SchemaShape[];

export function createIndexPairs(shape: SchemaShape, tableCount: number, seed: number): IndexPairs {
  const getRandomIndex = createRandomIndex(seed);
  const pairs: IndexPairs = [];
  for (let index = 1; index < tableCount; index += 1) {
    for (const target of new Set(TARGETS_BY_SHAPE[shape](index, getRandomIndex, pairs))) pairs.push([index, target]);
  }
  return pairs;
}

/** Input for computeSchemaLayout, with cards of 3 to 10 rows. */
export function createLayoutInput(
  shape: SchemaShape,
  tableCount: number,
  seed: number,
): { nodes: { id: string; width: number; height: number }[]; edges: { source: string; target: string }[] } {
  const getRandomIndex = createRandomIndex(seed + 1);
  return {
    nodes: Array.from({ length: tableCount }, (_, index) => ({
      id: String(index),
      width: 200,
      height: 108 + 24 * getRandomIndex(8),
    })),
    edges: createIndexPairs(shape, tableCount, seed).map(([source, target]) => ({
      source: String(source),
      target: String(target),
    })),
  };
}

const DOMAINS =
  'account billing catalog crm event fleet hr ledger media order promo risk ship stock tax team user vendor web work'.split(
    ' ',
  );
const ENTITIES =
  'items notes tags rules logs plans roles files rates links tasks zones codes lines terms goals slots views flags jobs keys maps runs sets types'.split(
    ' ',
  );
const PLAIN_COLUMNS = [
  'name text not null',
  'status text',
  'amount numeric(12, 2)',
  'quantity int4',
  'is_active bool not null',
  'details jsonb',
  'labels text[]',
  'starts_on date',
  'note varchar(200)',
  'created_at timestamptz not null',
  'updated_at timestamptz',
];

/** A distinct name for each `index` below 500. */
export function getTableName(index: number): string {
  return `${DOMAINS[index % DOMAINS.length]}_${ENTITIES[Math.floor(index / DOMAINS.length)]}`;
}

/** Statements that create `schemaName` with tables of 12 columns, in batches that fit PostgreSQL's default lock table. */
export function buildSchemaBatches(schemaName: string, shape: SchemaShape, tableCount: number): string[] {
  const pairs = createIndexPairs(shape, tableCount, 2027);
  const statements = Array.from({ length: tableCount }, (_, index) => {
    const keyColumns = pairs
      .filter(([source]) => source === index)
      .map(([, target]) => `${getTableName(target)}_id int8 references ${schemaName}.${getTableName(target)}`);
    const columns = ['id int8 primary key', ...keyColumns, ...PLAIN_COLUMNS.slice(keyColumns.length)];
    return `create table ${schemaName}.${getTableName(index)} (${columns.join(', ')});`;
  });
  const batches = [`create schema ${schemaName}`];
  while (statements.length > 0) batches.push(statements.splice(0, 50).join('\n'));
  return batches;
}
