import type { UserReference, UserSummary } from '../../api/users';
import { formatCount, formatQuantity } from '../../format/counts';
import { getInitials } from '../../format/text';
import { MAX_REFERENCE_COUNT } from '../../sql/users/userReferenceQuery';

/** Auth stores an E.164 number without its plus sign. */
export function formatPhoneNumber(phone: string): string {
  return phone.startsWith('+') ? phone : `+${phone}`;
}

/** The email address, else the phone number, else a prefix of the id. */
export function getUserLabel({ id, email, phone }: UserSummary): string {
  return email ?? (phone === null ? `User ${id.slice(0, 8)}` : formatPhoneNumber(phone));
}

export function getUserInitials({ name, email }: UserSummary): string | undefined {
  const source = name ?? email?.split('@')[0];
  return source === undefined ? undefined : getInitials(source);
}

export function formatProviders({ providers, isAnonymous }: UserSummary): string {
  return providers.join(', ') || (isAnonymous ? 'anonymous' : 'no provider');
}

export function getReferenceTableLabel({ schemaName, tableName }: UserReference): string {
  return schemaName === 'public' ? tableName : `${schemaName}.${tableName}`;
}

export function formatReferenceCount({ rowCount }: UserReference): string {
  return rowCount > MAX_REFERENCE_COUNT ? `${formatCount(MAX_REFERENCE_COUNT)}+ rows` : formatQuantity(rowCount, 'row');
}
