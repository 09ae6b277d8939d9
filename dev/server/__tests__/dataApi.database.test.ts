import { FunctionsClient, FunctionsHttpError } from '@supabase/functions-js';
import { PostgrestClient } from '@supabase/postgrest-js';
import { PROJECT_REFS } from '../seed/projectRefs';
import { startStandIn, type StandIn } from '../standIn';

let standIn: StandIn;

beforeAll(async () => {
  standIn = await startStandIn();
});
afterAll(() => standIn.close());

const getHostUrl = () => `${standIn.url}/hosts/${PROJECT_REFS.storefront}`;
const getHeaders = (keyType: 'publishable' | 'secret') => ({
  apikey: standIn.getProject(PROJECT_REFS.storefront).keys[keyType] ?? '',
});
const createRestClient = (keyType: 'publishable' | 'secret') =>
  new PostgrestClient(`${getHostUrl()}/rest/v1`, { headers: getHeaders(keyType) });
const createFunctionsClient = (headers: Record<string, string> = getHeaders('publishable')) =>
  new FunctionsClient(`${getHostUrl()}/functions/v1`, { headers });

describe('REST with the official client', () => {
  it('selects, filters, orders and limits rows', async () => {
    const { data } = await createRestClient('publishable')
      .from('categories')
      .select('id')
      .in('id', [1, 2, 3, 4])
      .not('id', 'eq', 4)
      .order('id', { ascending: false })
      .limit(2);

    expect(data).toEqual([{ id: 3 }, { id: 2 }]);
  });

  it('applies row security to the public key only', async () => {
    const readOrders = (keyType: 'publishable' | 'secret') => createRestClient(keyType).from('orders').select('id');

    expect((await readOrders('publishable')).data).toEqual([]);
    expect((await readOrders('secret')).data).toHaveLength(1000);
  });

  it.each([
    ['publishable', 401],
    ['secret', 403],
  ] as const)('answers a missing grant for the %s key with %i', async (keyType, status) => {
    expect(await createRestClient(keyType).from('audit_log').select()).toMatchObject({
      status,
      error: { code: '42501' },
    });
  });

  it('inserts, updates and deletes a row', async () => {
    const getCoupons = () => createRestClient('secret').from('coupons');

    const inserted = await getCoupons().insert([{ code: 'A,B', amount: 5 }]);
    const updated = await getCoupons().update({ amount: 6 }).eq('code', 'A,B').select('amount');
    const deleted = await getCoupons().delete({ count: 'exact' }).in('code', ['A,B']);

    expect([inserted, updated, deleted]).toMatchObject([
      { status: 201 },
      { status: 200, data: [{ amount: 6 }] },
      { status: 204, count: 1 },
    ]);
  });

  it('refuses a delete without a filter', async () => {
    expect((await createRestClient('secret').from('coupons').delete()).error?.code).toBe('21000');
  });

  it('reports an unknown table, column, function and schema with their codes', async () => {
    const client = createRestClient('secret');
    const responses = [
      await client.from('absent').select(),
      await client.from('coupons').insert({ absent: 1 }),
      await client.rpc('absent'),
      await client.schema('auth').from('users').select(),
    ];

    expect(responses.map(({ error }) => error?.code)).toEqual(['PGRST205', 'PGRST204', 'PGRST202', 'PGRST106']);
  });

  it('calls a function that returns rows', async () => {
    const call = createRestClient('publishable').rpc('search_products', { search_text: 'e', max_results: 2 });

    expect((await call.select('id')).data).toEqual([{ id: expect.any(Number) }, { id: expect.any(Number) }]);
  });

  it('picks an overload by its argument names', async () => {
    const [customer] = await standIn.executeSql(
      PROJECT_REFS.storefront,
      `select email, customer_lifetime_value(id)::float8 as total from customers where email = 'mara@example.com'`,
    );

    const call = createRestClient('secret').rpc('customer_lifetime_value', { customer_email: customer.email });

    expect((await call).data).toBe(customer.total);
  });
});

describe('edge functions with the official client', () => {
  it("returns the function's JSON", async () => {
    const { data } = await createFunctionsClient().invoke('checkout', { body: { cart_id: 7 } });

    expect(data).toMatchObject({ cart_id: 7, order: { status: 'paid' } });
  });

  it.each([
    ['send-receipt', 500, 'EDGE_FUNCTION_ERROR'],
    ['shipping-webhook', 401, null],
    ['absent', 404, 'NOT_FOUND'],
  ])('answers %s with %i and the error code %s', async (slug, status, errorCode) => {
    const { error } = await createFunctionsClient().invoke(slug);

    expect(error).toBeInstanceOf(FunctionsHttpError);
    expect([error.context.status, error.context.headers.get('sb-error-code')]).toEqual([status, errorCode]);
  });

  it('refuses a request without a key when the function verifies JWTs', async () => {
    const { error } = await createFunctionsClient({}).invoke('checkout');

    expect(error.context.headers.get('sb-error-code')).toBe('UNAUTHORIZED_NO_AUTH_HEADER');
  });
});
