import { execFileSync } from 'node:child_process';

import type { RestEndpoint } from '../../../api/restEndpoints';
import { createExplorerSchema, getDefaultValues, type ExplorerValues } from '../explorerForm';
import { filterSchema } from '../restFilters';
import { buildCurlCommand, buildRestRequest } from '../restRequest';

const endpoint: RestEndpoint = {
  id: 'relation-1',
  kind: 'table',
  schemaName: 'public',
  name: "it's",
  signature: null,
  hasRowSecurity: false,
  returnsSet: true,
  columnNames: ['id', 'a.b'],
  inputs: [],
};
const idFilter = { columnName: 'id', operatorName: 'eq', value: '1' } as const;

const createValues = (values: Partial<ExplorerValues>) => ({ ...getDefaultValues(endpoint), ...values });

describe('the explorer form', () => {
  it.each<[string, Partial<ExplorerValues>, RegExp]>([
    ['PATCH without a filter', { method: 'PATCH', body: '{}' }, /Add a filter/],
    ['DELETE without a filter', { method: 'DELETE' }, /Add a filter/],
    ['DELETE by a dotted column', { method: 'DELETE', filters: [{ ...idFilter, columnName: 'a.b' }] }, /has a dot/],
    ['a body with curly quotes', { method: 'POST', body: '{“id”: 1}' }, /curly quote/],
    ['a list as the body of PATCH', { method: 'PATCH', filters: [idFilter], body: '[{}]' }, /one object/],
    ['a negative limit', { limit: '-1' }, /digits only/],
  ])('refuses %s', (_, values, message) => {
    const { error } = createExplorerSchema(endpoint).safeParse(createValues(values));

    expect(error?.issues.map((issue) => issue.message)).toEqual([expect.stringMatching(message)]);
  });

  it('refuses a DELETE whose filters are left out because a refresh found no columns', () => {
    const schema = createExplorerSchema({ ...endpoint, columnNames: [] });

    expect(schema.safeParse(createValues({ method: 'DELETE', filters: [idFilter] })).success).toBe(false);
  });

  it('refuses an empty contains filter, which would match every row', () => {
    expect(filterSchema.safeParse({ ...idFilter, operatorName: 'contains', value: '' }).success).toBe(false);
  });
});

describe('the request', () => {
  it('leaves the hidden limit, order and body out of a DELETE', () => {
    const order = { columnName: 'id', direction: 'asc' } as const;
    const request = buildRestRequest(
      endpoint,
      createValues({ method: 'DELETE', filters: [idFilter], order, body: '{}' }),
    );

    expect(request).toMatchObject({ path: "/it's?id=eq.1", body: undefined });
  });

  it('reaches curl unchanged through a shell, with a placeholder for the key', () => {
    const body = `{"text": "it's $HOME \`pwd\` \\\\ \\"!",\n"id": 1}`;
    const command = buildCurlCommand(
      'https://host',
      buildRestRequest(endpoint, createValues({ method: 'POST', body })),
    );

    const output = execFileSync('sh', ['-c', `curl() { printf '%s\\0' "$@"; }\n${command}`], { encoding: 'utf8' });

    expect(output.split('\0')).toEqual(
      expect.arrayContaining(["https://host/rest/v1/it's", 'apikey: YOUR_PUBLIC_KEY', body]),
    );
  });
});
