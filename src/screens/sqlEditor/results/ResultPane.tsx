import type { ReactElement } from 'react';

import { Group } from '../../../components/Group';
import { ListRow } from '../../../components/ListRow';
import { ScrollBody } from '../../../components/ScrollBody';
import { ListSkeleton } from '../../../components/Skeleton';
import { STARTER_SNIPPETS } from '../../../sql/editor/starterSnippets';
import type { RunState } from '../execution/useSqlRunner';
import { FailureView } from './FailureView';
import { StatusLine } from './StatusLine';
import { SuccessView } from './SuccessView';

interface ResultPaneProps {
  state: RunState;
  onLoadSql: (sql: string) => void;
  onShowError: (() => void) | undefined;
}

export function ResultPane({ state, onLoadSql, onShowError }: ResultPaneProps): ReactElement {
  if (state.status === 'succeeded') return <SuccessView key={state.runId} run={state.run} />;
  if (state.status === 'failed') return <FailureView state={state} onShowError={onShowError} />;
  if (state.status === 'running') {
    return (
      <>
        <StatusLine icon="hourglass-outline" color="accent" text={state.isCancelling ? 'Stopping…' : 'Running…'} />
        <ListSkeleton />
      </>
    );
  }
  return (
    <ScrollBody>
      <Group hasIcons title="Start with">
        {STARTER_SNIPPETS.map(({ title, description, sql }) => (
          <ListRow
            key={title}
            icon="sparkles-outline"
            title={title}
            description={description}
            hasChevron={false}
            onPress={() => onLoadSql(sql)}
          />
        ))}
      </Group>
    </ScrollBody>
  );
}
