import { isApiError, type ApiError } from '../../api/apiError';
import { UserFacingError } from '../../api/userFacingError';

const MESSAGES_BY_CODE = new Map([
  [
    'email_address_not_authorized',
    "Supabase's built-in sender only mails members of your organization. Add your own SMTP server under Providers, Email.",
  ],
  ['email_provider_disabled', 'Email sign-in is off. Turn it on under Providers, Email.'],
  ['over_request_rate_limit', 'Too many requests from this network. Try again in a few minutes.'],
  ['email_exists', 'A user with this email address already exists.'],
  ['email_address_invalid', "Supabase won't send mail to this address. Check the spelling; test domains are refused."],
  ['weak_password', "This password doesn't meet the project's password rules."],
  ['user_not_found', 'This user no longer exists.'],
  ['mfa_factor_not_found', 'This factor was already removed.'],
]);

/** Auth reports a violated constraint or a failed trigger as HTTP 500, although it rolled the change back. */
export function isAuthDatabaseError(error: unknown): boolean {
  return isApiError(error, 'server') && (error.message.startsWith('Database error') || error.details.code === '23503');
}

function getRefusalMessage(error: ApiError): string | undefined {
  if (error.details.code === 'over_email_send_rate_limit') {
    // The per-user interval has the same code as the project's hourly quota, and its length is only in the message.
    const secondCount = /after (\d+) seconds?/.exec(error.message)?.[1];
    return secondCount === undefined
      ? 'This project has used up its emails for the hour. Try later, or set up SMTP and raise the limit under Providers, Email.'
      : `This user was emailed a moment ago. Try again in ${secondCount} s.`;
  }
  if (isAuthDatabaseError(error)) {
    return 'The database refused the change, usually because a trigger on auth.users failed. The Postgres logs name the cause.';
  }
  if (error.kind === 'server' && error.message.startsWith('Error sending')) {
    return "The mail server didn't accept the email. Check the SMTP settings under Providers, Email.";
  }
  return MESSAGES_BY_CODE.get(error.details.code ?? '');
}

/** Rethrows a known refusal of the Auth service as a UserFacingError that says what to do next. */
export function throwAuthRefusal(error: unknown): never {
  const message = isApiError(error) ? getRefusalMessage(error) : undefined;
  throw message === undefined ? error : new UserFacingError(message, error);
}
