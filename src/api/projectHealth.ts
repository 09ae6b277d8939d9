import { z } from 'zod';

import type { ProjectClient } from './projectClient';

export const SERVICE_NAMES = ['db', 'rest', 'auth', 'storage', 'realtime'] as const;

export type ServiceName = (typeof SERVICE_NAMES)[number];

const serviceHealthSchema = z.object({ name: z.string(), status: z.string(), error: z.string().nullish() });

export type ServiceHealth = z.infer<typeof serviceHealthSchema>;

export function fetchServiceHealth(client: ProjectClient, signal?: AbortSignal): Promise<ServiceHealth[]> {
  return client.management.request(
    { path: `${client.path}/health`, query: { services: SERVICE_NAMES.join(',') }, signal },
    z.array(serviceHealthSchema),
  );
}
