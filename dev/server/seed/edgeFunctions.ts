import type { Context } from 'hono';
import type { StandInContext } from '../context';
import type { Project } from '../state';

const REPORT_DURATION_MS = 8000;
const FEED_ITEM_COUNT = 20_000;

export interface SeedFunction {
  slug: string;
  version: number;
  verifiesJwt: boolean;
  status?: 'THROTTLED';
  updatedHoursAgo: number;
  handleRequest: (c: Context, context: StandInContext) => Response | Promise<Response>;
}

async function handleCheckout(c: Context): Promise<Response> {
  const body = await c.req.json<{ cart_id?: unknown } | null>().catch(() => null);
  if (body?.cart_id === undefined) return c.json({ error: 'cart_id is required' }, 400);
  return c.json({
    cart_id: body.cart_id,
    order: { id: 3001, status: 'paid', total: 62.5, currency: 'EUR' },
    items: [
      { sku: 'LIN-0412', quantity: 1 },
      { sku: 'WOO-0077', quantity: 2 },
    ],
    receipt_queued: true,
  });
}

const SHOP_FUNCTIONS: SeedFunction[] = [
  { slug: 'checkout', version: 42, verifiesJwt: true, updatedHoursAgo: 3, handleRequest: handleCheckout },
  {
    slug: 'echo',
    version: 1,
    verifiesJwt: false,
    updatedHoursAgo: 2200,
    handleRequest: async (c) => c.json({ method: c.req.method, headers: c.req.header(), body: await c.req.text() }),
  },
  {
    slug: 'product-feed',
    version: 9,
    verifiesJwt: false,
    status: 'THROTTLED',
    updatedHoursAgo: 410,
    handleRequest: (c) =>
      c.json(
        Array.from({ length: FEED_ITEM_COUNT }, (_, id) => ({
          id,
          url: `https://shop.example.com/products/${id}`,
          in_stock: id % 7 !== 0,
        })),
      ),
  },
  {
    slug: 'sales-report',
    version: 6,
    verifiesJwt: true,
    updatedHoursAgo: 150,
    async handleRequest(c, { wait }) {
      await wait(REPORT_DURATION_MS);
      return c.json({ order_count: 3000, revenue: 412_880.5 });
    },
  },
  {
    slug: 'send-receipt',
    version: 17,
    verifiesJwt: true,
    updatedHoursAgo: 20,
    handleRequest: (c) => c.json({ error: 'Mail provider timed out' }, 500, { 'sb-error-code': 'EDGE_FUNCTION_ERROR' }),
  },
  {
    slug: 'shipping-webhook',
    version: 11,
    verifiesJwt: false,
    updatedHoursAgo: 75,
    handleRequest: (c) =>
      c.req.header('x-signature') ? c.text('Accepted', 202) : c.json({ error: 'x-signature is missing' }, 401),
  },
];

const SHOP_SECRET_NAMES = ['MAIL_FROM_ADDRESS', 'PAYMENT_WEBHOOK_SECRET', 'SUPABASE_DB_URL', 'SUPABASE_URL'];

export function getSeedFunctions({ seedName }: Project): SeedFunction[] {
  return seedName === 'shop' ? SHOP_FUNCTIONS : [];
}

export function getSeedSecretNames({ seedName }: Project): string[] {
  return seedName === 'shop' ? SHOP_SECRET_NAMES : [];
}
