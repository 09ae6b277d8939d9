import { z } from 'zod';

import { ApiError } from './apiError';
import type { HttpResponse } from './http';
import { parseResponseBody } from './responses';

const errorSchema = z.union([z.string(), z.object({ message: z.string().optional() })]);

/** Returns the rows of an analytics endpoint, which reports a failed query inside a 200 response. */
export function parseAnalyticsRows<Row>(response: HttpResponse, rowSchema: z.ZodType<Row>): Row[] {
  const { result, error } = parseResponseBody(
    response,
    // Either field may be absent, but a body with other fields only is not an empty result.
    z
      .looseObject({ result: z.array(rowSchema).nullish(), error: errorSchema.nullish() })
      .refine(
        (body) => 'result' in body || 'error' in body || Object.keys(body).length === 0,
        'Expected result or error',
      ),
  );
  if (!error) return result ?? [];
  throw new ApiError('server', typeof error === 'string' ? error : (error.message ?? 'Analytics query failed'));
}
