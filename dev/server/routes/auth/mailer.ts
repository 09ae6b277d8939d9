import type { StandInContext } from '../../context';
import { getAuthConfig, type Project, type SentMail } from '../../state';
import { AuthError } from './AuthError';

const HOUR_MS = 3_600_000;
const RECOVERY_INTERVAL_MS = 60_000;
const HOURLY_LIMITS = { built_in: 2, custom_smtp: 30 };

/** Records the mail in `state.sentMails`, or throws the refusal of the sender that `project` is configured with. */
export function sendMail(
  { state, now }: StandInContext,
  project: Project,
  mail: Pick<SentMail, 'type' | 'email'>,
): void {
  const config = getAuthConfig(state, project);
  const sender = config.smtp_host ? 'custom_smtp' : 'built_in';
  if (!config.external_email_enabled) throw new AuthError(400, 'email_provider_disabled', 'Email logins are disabled');

  const recentMails = state.sentMails.filter(
    ({ projectRef, sentAtMs }) => projectRef === project.ref && now() - sentAtMs < HOUR_MS,
  );
  const lastRecovery = recentMails.findLast(({ type, email }) => type === 'recovery' && email === mail.email);
  const remainingMs = lastRecovery ? lastRecovery.sentAtMs + RECOVERY_INTERVAL_MS - now() : 0;
  if (mail.type === 'recovery' && remainingMs > 0) {
    const message = `For security purposes, you can only request this after ${Math.ceil(remainingMs / 1000)} seconds.`;
    throw new AuthError(429, 'over_email_send_rate_limit', message);
  }
  if (sender === 'built_in' && !state.memberEmails.includes(mail.email)) {
    const message = `Email address "${mail.email}" cannot be used as it is not authorized`;
    throw new AuthError(400, 'email_address_not_authorized', message);
  }
  if (recentMails.length >= HOURLY_LIMITS[sender]) {
    throw new AuthError(429, 'over_email_send_rate_limit', 'email rate limit exceeded');
  }
  state.sentMails.push({ ...mail, projectRef: project.ref, sentAtMs: now() });
}
