import { z } from 'zod';

import type { ProjectClient } from './projectClient';

export type AdvisorCategory = 'security' | 'performance';

/** The platform writes Markdown code spans, sometimes with escaped backticks. */
const sentenceSchema = z
  .string()
  .nullish()
  .transform((text) => text?.replaceAll('\\`', '`') ?? '');

const findingSchema = z.object({
  /** The id of the check, such as `rls_disabled_in_public`. */
  name: z.string(),
  title: z.string(),
  level: z.enum(['ERROR', 'WARN', 'INFO']).catch('INFO'),
  description: sentenceSchema,
  detail: sentenceSchema,
  /** Usually the address of the documentation. */
  remediation: sentenceSchema,
  metadata: z
    .object({ schema: z.string().nullish(), name: z.string().nullish(), type: z.string().nullish() })
    .nullish(),
});

export type Finding = z.infer<typeof findingSchema>;

export async function fetchFindings(
  client: ProjectClient,
  category: AdvisorCategory,
  signal?: AbortSignal,
): Promise<Finding[]> {
  const request = { path: `${client.path}/advisors/${category}`, signal };
  return (await client.management.request(request, z.object({ lints: z.array(findingSchema) }))).lints;
}
