import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../../components/Button';
import { Group } from '../../../components/Group';
import { ListRow } from '../../../components/ListRow';
import { ScrollBody } from '../../../components/ScrollBody';
import { ListSkeleton } from '../../../components/Skeleton';
import { STARTER_SNIPPETS } from '../../../sql/editor/starterSnippets';
import { space } from '../../../theme';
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
        <StatusLine icon="hourglass-outline" color="accent" text={state.isCancelling ? 'Stopping…' : 'Running…'}>
          {/* Not in the position of Run, where a late tap would run the SQL a second time. */}
          <Button
            isCompact
            variant="destructive"
            icon="stop"
            label="Cancel"
            isLoading={state.isCancelling}
            onPress={state.cancel}
            style={styles.cancel}
          />
        </StatusLine>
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
            icon="code-slash-outline"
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

const styles = StyleSheet.create({ cancel: { marginRight: space.md } });
