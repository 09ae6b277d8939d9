import type { UserSummary } from '../../api/users';
import { getInitials } from '../../format/text';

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
