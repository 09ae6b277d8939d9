import type { ReactElement } from 'react';

import { useProject } from '../hooks/useProject';
import { CodeBox } from './CodeBox';
import { Field } from './Field';

/** Names the project and shows what a form will run. It belongs above the form's button. */
export function SqlPreview({ sql }: { sql: string }): ReactElement {
  return (
    <Field label={`Runs on ${useProject().name}`}>
      <CodeBox code={sql} />
    </Field>
  );
}
