import type { Routine } from '../../api/databaseObjects';
import { CALLER_SEARCH_PATH } from '../../sql/databaseObjects/routineStatements';
import { isManagedSchema } from '../../sql/managedSchemas';

export function formatSearchPath(searchPath: string): string {
  if (searchPath === CALLER_SEARCH_PATH) return "the caller's";
  return searchPath === '""' ? 'empty' : searchPath;
}

export function formatSignature(argumentList: string, returnType: string | null): string {
  return returnType === null ? `(${argumentList})` : `(${argumentList}) → ${returnType}`;
}

/** Returns why the app does not change `routine`, or null when it does. */
export function getReadOnlyReason({ schemaName, isExtensionMember, language }: Routine): string | null {
  if (isExtensionMember) return 'It belongs to an extension.';
  if (isManagedSchema(schemaName)) return `Supabase manages the ${schemaName} schema.`;
  return language === 'c' || language === 'internal' ? 'It is compiled into the server.' : null;
}
