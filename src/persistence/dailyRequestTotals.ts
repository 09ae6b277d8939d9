import type { LocalDatabase } from '../services/stores';
import type { ProjectScope } from './projectScope';

/** Stores `totals`, keyed by UTC day, and deletes the project's days before `firstKeptDay`. */
export async function saveDailyRequestTotals(
  database: LocalDatabase,
  { credentialId, ref }: ProjectScope,
  totals: Record<string, number>,
  firstKeptDay: string,
): Promise<void> {
  for (const [day, requestCount] of Object.entries(totals)) {
    // A day's total only shrinks when the platform's retention has cut into that day.
    await database.query(
      `insert into daily_request_totals (credential_id, project_ref, day, request_count) values (?, ?, ?, ?)
       on conflict (credential_id, project_ref, day)
       do update set request_count = max(request_count, excluded.request_count)`,
      [credentialId, ref, day, requestCount],
    );
  }
  await database.query('delete from daily_request_totals where credential_id = ? and project_ref = ? and day < ?', [
    credentialId,
    ref,
    firstKeptDay,
  ]);
}

export async function readDailyRequestTotals(
  database: LocalDatabase,
  { credentialId, ref }: ProjectScope,
): Promise<Record<string, number>> {
  const rows = await database.query<{ day: string; request_count: number }>(
    'select day, request_count from daily_request_totals where credential_id = ? and project_ref = ?',
    [credentialId, ref],
  );
  return Object.fromEntries(rows.map((row) => [row.day, row.request_count]));
}
