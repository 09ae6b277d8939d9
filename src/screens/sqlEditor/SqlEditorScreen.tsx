import type { ReactElement } from 'react';

import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { useProject } from '../../hooks/useProject';
import { useStoredDraft } from './editor/useDraft';
import { SqlWorkspace } from './SqlWorkspace';

/** The editor mounts only with its draft, so that early typing can neither be lost nor overwrite that draft. */
export function SqlEditorScreen(): ReactElement {
  const { name } = useProject();
  const draftQuery = useStoredDraft();
  if (draftQuery.data !== undefined) return <SqlWorkspace initialText={draftQuery.data} />;

  return (
    <Screen title="SQL editor" subtitle={name}>
      {draftQuery.error && <QueryView query={draftQuery}>{() => null}</QueryView>}
    </Screen>
  );
}
