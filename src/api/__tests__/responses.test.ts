import { systemClock } from '../../services/clock';
import { createResponseError } from '../responses';
import { isStaleKeyError } from '../staleKey';

const clock = { ...systemClock, getMonotonicTime: () => 0 };

function createError(status: number, body: unknown, headers = {}) {
  return createResponseError(
    { status, headers: new Headers(headers), text: typeof body === 'string' ? body : JSON.stringify(body) },
    clock,
  );
}

it.each([
  [{ 'Retry-After': '7' }, 7000],
  [{ 'Retry-After': 'Mon, 01 Jan 2001 00:00:30 GMT', Date: 'Mon, 01 Jan 2001 00:00:00 GMT' }, 30_000],
  [{ 'X-RateLimit-Reset': '23' }, 23_000],
  [{}, 60_000],
])('takes the wait after a 429 from %j', (headers, expectedMs) => {
  expect(createError(429, {}, headers).details.retryAt).toBe(expectedMs);
});

it.each([
  [401, { message: 'Unauthorized' }, 'unauthorized'],
  [401, '<html>Sign in to Wi-Fi</html>', 'invalid_response'],
  [403, { error: { code: 'forbidden', message: 'No' } }, 'forbidden'],
  [400, { statusCode: '404', code: 'NoSuchKey', error: 'not_found' }, 'not_found'],
  [502, '<html>Bad gateway</html>', 'server'],
  [540, 'Project paused', 'project_paused'],
])('classifies HTTP %d with the body %j as %s', (status, body, expectedKind) => {
  expect(createError(status, body).kind).toBe(expectedKind);
});

it.each([
  ['auth', 403, { error_code: 'bad_jwt' }, {}, true],
  ['auth', 403, { error_code: 'not_admin' }, {}, false],
  ['storage', 400, { statusCode: '403', code: 'AccessDenied' }, {}, true],
  ['rest', 401, { code: 'PGRST301' }, {}, true],
  ['rest', 401, { code: '42501' }, {}, false],
  ['functions', 401, { message: 'Unregistered API key' }, {}, true],
  ['functions', 401, {}, { 'sb-error-code': 'UNAUTHORIZED_LEGACY_JWT' }, true],
  ['functions', 401, { message: 'Sign in first' }, {}, false],
] as const)('judges %s status %d with %j and %j as a stale key: %s', (service, status, body, headers, expected) => {
  expect(isStaleKeyError(service, createError(status, body), new Headers(headers))).toBe(expected);
});
