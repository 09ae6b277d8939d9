import { getPseudoRandom } from '../pseudoRandom';
import { createRequestRecords, createPostgresRecord, type LogRecord } from './logRecords';

const SLOT_MS = 1000;
const REQUEST_PROBABILITY = 0.6;
const DATABASE_EVENT_PROBABILITY = 0.08;
const LATE_PROBABILITY = 0.1;
const MAX_INGESTION_DELAY_MS = 45_000;

type Weighted<Value> = [weight: number, value: Value][];

const REQUESTS: Weighted<[method: string, path: string, status: number, consoleOutput?: string]> = [
  [22, ['GET', '/rest/v1/products', 200]],
  [8, ['GET', '/rest/v1/categories', 200]],
  [8, ['GET', '/rest/v1/reviews', 200]],
  [6, ['GET', '/rest/v1/customers', 200]],
  [5, ['POST', '/rest/v1/orders', 201]],
  [7, ['PATCH', '/rest/v1/carts', 204]],
  [6, ['POST', '/rest/v1/rpc/search_products', 200]],
  [2, ['GET', '/rest/v1/wishlist', 404]],
  [1, ['POST', '/rest/v1/reviews', 409]],
  [6, ['POST', '/auth/v1/token', 200]],
  [5, ['GET', '/auth/v1/user', 200]],
  [3, ['GET', '/auth/v1/user', 401]],
  [1, ['POST', '/auth/v1/signup', 200]],
  [6, ['GET', '/storage/v1/object/public/product-images/catalog/field-jacket.jpg', 200]],
  [4, ['GET', '/storage/v1/object/public/product-images/catalog/wool-scarf.jpg', 304]],
  [1, ['POST', '/storage/v1/object/avatars/portrait.heic', 400]],
  [5, ['POST', '/functions/v1/checkout', 200, 'Payment confirmed, receipt queued']],
  [3, ['POST', '/functions/v1/checkout', 500, 'Error: payment provider timed out after 10000 ms']],
];

const DATABASE_EVENTS: Weighted<[severity: string, code: string, message: string, query?: string]> = [
  [4, ['LOG', '00000', 'connection authorized: user=authenticator database=postgres application_name=postgrest']],
  [2, ['LOG', '00000', 'checkpoint complete: wrote 84 buffers (0.3%); 0 WAL file(s) added, 0 removed, 1 recycled']],
  [2, ['LOG', '00000', 'automatic analyze of table "postgres.public.page_views_web"']],
  [
    3,
    [
      'LOG',
      '00000',
      "duration: 1284.512 ms  statement: select customer_id, sum(total) from orders where status = 'paid' group by 1",
    ],
  ],
  [1, ['WARNING', '25P01', 'there is no transaction in progress', 'commit']],
  [
    2,
    [
      'ERROR',
      '23505',
      'duplicate key value violates unique constraint "customers_email_key"',
      'insert into customers (email, full_name) values ($1, $2) returning id',
    ],
  ],
  [1, ['ERROR', '57014', 'canceling statement due to statement timeout', 'select count(*) from page_views']],
];

function pickWeighted<Value>(choices: Weighted<Value>, fraction: number): Value {
  let remainingWeight = fraction * choices.reduce((sum, [weight]) => sum + weight, 0);
  const choice = choices.find(([weight]) => (remainingWeight -= weight) < 0);
  if (!choice) throw new RangeError(`fraction ${fraction} is not below 1`);
  return choice[1];
}

function generateSlot(slotIndex: number): LogRecord[] {
  const getFraction = (salt: number): number => getPseudoRandom(slotIndex, salt);
  const timestampMs = Math.floor((slotIndex + getFraction(0)) * SLOT_MS);
  const records: LogRecord[] = [];

  if (getFraction(1) < REQUEST_PROBABILITY) {
    const [method, path, status, consoleOutput] = pickWeighted(REQUESTS, getFraction(2));
    records.push(...createRequestRecords({ method, path, status }, timestampMs, `request-${slotIndex}`));
    if (consoleOutput) {
      const attributes = { level: status >= 500 ? 'error' : 'info', event_type: 'Log' };
      const id = `console-${slotIndex}`;
      records.push({ id, timestampMs, source: 'function_logs', message: consoleOutput, attributes });
    }
  }
  if (getFraction(3) < DATABASE_EVENT_PROBABILITY) {
    const [severity, code, message, query = ''] = pickWeighted(DATABASE_EVENTS, getFraction(4));
    records.push(createPostgresRecord({ severity, code, message, query }, timestampMs, `database-${slotIndex}`));
  }

  const delayMs = getFraction(5) < LATE_PROBABILITY ? getFraction(6) * MAX_INGESTION_DELAY_MS : 0;
  for (const record of records) record.ingestedAtMs = timestampMs + delayMs;
  return records;
}

/** A shop's traffic between two times, some of it ingested late. It is a function of time, so nothing is stored. */
export function generateTraffic(startMs: number, endMs: number): LogRecord[] {
  const firstSlotIndex = Math.floor(startMs / SLOT_MS);
  const slotCount = Math.max(0, Math.floor(endMs / SLOT_MS) - firstSlotIndex + 1);
  return Array.from({ length: slotCount }, (_, index) => generateSlot(firstSlotIndex + index)).flat();
}
