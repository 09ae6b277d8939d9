import { ApiError, UnverifiedWriteError, type ApiErrorKind } from '../api/apiError';
import { UserFacingError } from '../api/userFacingError';
import type { IconName } from './Icon';

export interface ErrorDescription {
  icon: IconName;
  title: string;
  message?: string;
  /** The platform's own message and code. */
  detail?: string;
}

const DESCRIPTIONS: Record<ApiErrorKind, ErrorDescription> = {
  unauthorized: { icon: 'key-outline', title: 'Token rejected', message: 'It may be mistyped, expired or revoked.' },
  forbidden: {
    icon: 'lock-closed-outline',
    title: 'Token lacks permission',
    message: 'Use a token that has access to this.',
  },
  key_unavailable: {
    icon: 'key-outline',
    title: 'No working project key',
    message: "Check this project's API keys in the Supabase dashboard.",
  },
  rate_limited: { icon: 'hourglass-outline', title: 'Rate limited' },
  payment_required: {
    icon: 'card-outline',
    title: 'Not included in the plan',
    message: "Check the organization's plan and invoices.",
  },
  project_paused: { icon: 'pause-circle-outline', title: 'Project is paused', message: 'Resume it to continue.' },
  not_found: { icon: 'help-circle-outline', title: 'Not found', message: 'It may have been deleted or renamed.' },
  rejected: { icon: 'alert-circle-outline', title: 'The platform refused this' },
  sql: { icon: 'alert-circle-outline', title: 'The database refused this' },
  server: { icon: 'warning-outline', title: 'The platform had a problem' },
  timeout: { icon: 'time-outline', title: 'No answer in time' },
  network: { icon: 'cloud-offline-outline', title: "Can't reach platform", message: 'Check your connection.' },
  aborted: { icon: 'close-circle-outline', title: 'Cancelled' },
  invalid_response: {
    icon: 'warning-outline',
    title: 'Unexpected reply',
    message: 'A Wi-Fi sign-in page may be in the way.',
  },
};

function getErrorDetail(error: unknown): string | undefined {
  if (!(error instanceof ApiError)) return error instanceof Error ? error.message : undefined;
  if (error.kind === 'network' || error.kind === 'aborted' || error.kind === 'unauthorized') return undefined;

  const { code, status, missingPermissions, sqlError } = error.details;
  if (missingPermissions?.length) return `Needs ${missingPermissions.join(', ')}`;
  const label =
    code ?? (status !== undefined && status >= 400 && !error.message.startsWith('HTTP') ? status : undefined);
  return [label === undefined ? error.message : `${error.message} (${label})`, sqlError?.detail, sqlError?.hint]
    .filter(Boolean)
    .join('\n');
}

export function describeError(error: Error): ErrorDescription {
  if (error instanceof UnverifiedWriteError) return describeError(error.cause);
  if (error instanceof ApiError) return { ...DESCRIPTIONS[error.kind], detail: getErrorDetail(error) };
  if (error instanceof UserFacingError)
    return { icon: 'alert-circle-outline', title: error.message, detail: getErrorDetail(error.cause) };
  return { icon: 'alert-circle-outline', title: 'Something went wrong', detail: getErrorDetail(error) };
}
