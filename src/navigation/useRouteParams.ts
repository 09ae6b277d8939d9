import { useRoute } from 'expo-router';
import type { z } from 'zod';

/**
 * Validates the route's parameters. An invalid deep link throws, which the root error boundary reports.
 * expo-router's own hooks decode a second time, which would turn a table named `a%20b` into `a b`.
 */
export function useRouteParams<Params>(schema: z.ZodType<Params>): Params {
  const { params } = useRoute();
  return schema.parse(params ?? {});
}
