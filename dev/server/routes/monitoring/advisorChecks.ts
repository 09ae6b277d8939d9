import type { ProjectDatabases } from '../../database/ProjectDatabases';
import type { Project } from '../../state';

type Category = 'security' | 'performance';

interface Check {
  name: string;
  title: string;
  level: 'ERROR' | 'WARN' | 'INFO';
  objectType: 'table' | 'view' | 'function';
  description: string;
  /** Completes a sentence that starts with the object's name. */
  problem: string;
  /** Selects the `name` of each affected object in schema public. */
  sql: string;
}

const PUBLIC_RELATIONS = `select relname as name from pg_class
  where relnamespace = 'public'::regnamespace and not relispartition`;
const PUBLIC_TABLES = `${PUBLIC_RELATIONS} and relkind in ('r', 'p')`;
const HAS_POLICY = 'exists (select from pg_policy where polrelid = pg_class.oid)';

const CHECKS: Record<Category, Check[]> = {
  security: [
    {
      name: 'rls_disabled_in_public',
      title: 'RLS Disabled in Public',
      level: 'ERROR',
      objectType: 'table',
      description: 'Without row level security, every role with a grant on the table can reach all of its rows.',
      problem: 'is public, but RLS has not been enabled.',
      sql: `${PUBLIC_TABLES} and not relrowsecurity`,
    },
    {
      name: 'security_definer_view',
      title: 'Security Definer View',
      level: 'ERROR',
      objectType: 'view',
      description: 'Such a view applies the permissions and policies of its creator instead of those of its caller.',
      problem: 'is defined with the SECURITY DEFINER property.',
      sql: `${PUBLIC_RELATIONS} and relkind = 'v' and coalesce(reloptions::text, '') !~ 'security_invoker=(true|on)'`,
    },
    {
      name: 'function_search_path_mutable',
      title: 'Function Search Path Mutable',
      level: 'WARN',
      objectType: 'function',
      description: 'Without a fixed `search_path`, the caller decides which objects unqualified names refer to.',
      problem: 'has a role mutable search_path.',
      sql: `select distinct proname as name from pg_proc
        where pronamespace = 'public'::regnamespace and coalesce(proconfig::text, '') !~ 'search_path='`,
    },
    {
      name: 'rls_enabled_no_policy',
      title: 'RLS Enabled No Policy',
      level: 'INFO',
      objectType: 'table',
      description: 'With row level security on and no policy, the API returns no rows from the table.',
      problem: 'has RLS enabled, but no policies exist.',
      sql: `${PUBLIC_TABLES} and relrowsecurity and not ${HAS_POLICY}`,
    },
  ],
  performance: [
    {
      name: 'multiple_permissive_policies',
      title: 'Multiple Permissive Policies',
      level: 'WARN',
      objectType: 'table',
      description: 'Every permissive policy for a role and command is evaluated for each row.',
      problem: 'has multiple permissive policies for the same roles and command.',
      sql: `${PUBLIC_TABLES} and exists (select from pg_policy where polrelid = pg_class.oid and polpermissive
        group by polcmd, polroles having count(*) > 1)`,
    },
    {
      name: 'unindexed_foreign_keys',
      title: 'Unindexed foreign keys',
      level: 'INFO',
      objectType: 'table',
      description: 'Joins on the key, and deletes in the referenced table, have to scan the whole table.',
      problem: 'has a foreign key without a covering index.',
      sql: `${PUBLIC_TABLES} and exists (select from pg_constraint where conrelid = pg_class.oid and contype = 'f'
        and not exists (select from pg_index where indrelid = conrelid and indkey[0] = conkey[1]))`,
    },
    {
      name: 'no_primary_key',
      title: 'No Primary Key',
      level: 'INFO',
      objectType: 'table',
      description: 'A table without a primary key is slow to change and to replicate as it grows.',
      problem: 'does not have a primary key.',
      sql: `${PUBLIC_TABLES} and not exists (select from pg_index where indrelid = pg_class.oid and indisprimary)`,
    },
  ],
};

/** Runs the checks of `category` against the project's catalog, so that fixing a finding removes it. */
export function listFindings(databases: ProjectDatabases, project: Project, category: Category): Promise<object[]> {
  return databases.withClient(project, 'readOnly', async (client) => {
    const findings: object[] = [];
    for (const { sql, problem, objectType, ...check } of CHECKS[category]) {
      const { rows } = await client.query<{ name: string }>(`${sql} order by 1`);
      const typeLabel = objectType.charAt(0).toUpperCase() + objectType.slice(1);
      for (const { name } of rows) {
        findings.push({
          ...check,
          facing: 'EXTERNAL',
          categories: [category.toUpperCase()],
          // The platform escapes the backticks of a code span.
          detail: `${typeLabel} \\\`public.${name}\\\` ${problem}`,
          remediation: `https://supabase.com/docs/guides/database/database-linter?lint=${check.name}`,
          metadata: { schema: 'public', name, type: objectType },
          cache_key: `${check.name}_public_${name}`,
        });
      }
    }
    return findings;
  });
}
