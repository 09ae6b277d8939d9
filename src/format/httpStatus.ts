// HTTP/2 has no reason phrase, so a response's statusText is usually empty.
const REASON_PHRASES: Record<number, string> = {
  200: 'OK',
  201: 'Created',
  202: 'Accepted',
  204: 'No Content',
  206: 'Partial Content',
  300: 'Multiple Choices',
  301: 'Moved Permanently',
  302: 'Found',
  303: 'See Other',
  307: 'Temporary Redirect',
  308: 'Permanent Redirect',
  400: 'Bad Request',
  401: 'Unauthorized',
  402: 'Payment Required',
  403: 'Forbidden',
  404: 'Not Found',
  405: 'Method Not Allowed',
  406: 'Not Acceptable',
  409: 'Conflict',
  422: 'Unprocessable',
  429: 'Too Many Requests',
  500: 'Server Error',
  502: 'Bad Gateway',
  503: 'Unavailable',
  504: 'Gateway Timeout',
  540: 'Project Paused',
  544: 'Gateway Timeout',
  546: 'Resource Limit',
};

/** `404` becomes `404 Not Found`. */
export function formatHttpStatus(status: number): string {
  return `${status} ${REASON_PHRASES[status] ?? ''}`.trimEnd();
}
