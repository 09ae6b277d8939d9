import { z } from 'zod';

import { ApiError } from './apiError';
import type { HttpResponse } from './http';
import { parseResponseBody } from './responses';

const errorSchema = z.union([z.string(), z.object({ message: z.string().optional() })]);

/** Returns the rows of an analytics endpoint, which reports a failed query inside a 200 response. */
export function parseAnalyticsRows<Row>(response: HttpResponse, rowSchema: z.ZodType<Row>): Row[] {
  const { result, error } = parseResponseBody(
    response,
    z.object({ result: z.array(rowSchema).nullish(), error: errorSchema.nullish() }),
  );
  if (!error) return result ?? [];
  throw new ApiError('server', typeof error === 'string' ? error : (error.message ?? 'Analytics query failed'));
}
