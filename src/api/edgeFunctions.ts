import { z } from 'zod';

import type { ProjectClient } from './projectClient';

const edgeFunctionSchema = z.object({
  id: z.string(),
  slug: z.string(),
  name: z.string(),
  status: z.string(),
  version: z.number(),
  /** Epoch milliseconds. */
  created_at: z.number(),
  updated_at: z.number(),
  verify_jwt: z.boolean().nullish(),
  entrypoint_path: z.string().nullish(),
});

// The response also has a digest of each value, which this schema strips.
const edgeSecretSchema = z.object({ name: z.string(), updated_at: z.string().nullish() });

export type EdgeFunction = z.infer<typeof edgeFunctionSchema>;
export type EdgeSecret = z.infer<typeof edgeSecretSchema>;

export async function fetchEdgeFunctions(client: ProjectClient, signal?: AbortSignal): Promise<EdgeFunction[]> {
  const request = { path: `${client.path}/functions`, signal };
  const edgeFunctions = await client.management.request(request, z.array(edgeFunctionSchema));
  return edgeFunctions.sort((first, second) => (first.slug < second.slug ? -1 : 1));
}

export function fetchEdgeFunction(client: ProjectClient, slug: string, signal?: AbortSignal): Promise<EdgeFunction> {
  const path = `${client.path}/functions/${encodeURIComponent(slug)}`;
  return client.management.request({ path, signal }, edgeFunctionSchema);
}

export function fetchEdgeSecrets(client: ProjectClient, signal?: AbortSignal): Promise<EdgeSecret[]> {
  return client.management.request({ path: `${client.path}/secrets`, signal }, z.array(edgeSecretSchema));
}
