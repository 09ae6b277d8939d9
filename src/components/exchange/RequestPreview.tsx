import type { ReactElement } from 'react';

import { getRequestPath, type ExchangeRequest } from '../../api/exchange';
import { useProject } from '../../hooks/useProject';
import { CodeBox } from '../CodeBox';
import { Field } from '../Field';
import { KEY_LABELS } from './KeyRoleField';

/** Names the project and shows the request line and headers. The key's value is never shown. */
export function RequestPreview({ request }: { request: ExchangeRequest }): ReactElement {
  const lines = [
    `${request.method} ${getRequestPath(request)}`,
    `apikey: <${KEY_LABELS[request.keyRole].toLowerCase()}>`,
    ...request.headers.map(([name, value]) => `${name}: ${value}`),
  ];
  return (
    <Field label={`Sends to ${useProject().name}`}>
      <CodeBox language="text" code={lines.join('\n')} />
    </Field>
  );
}
