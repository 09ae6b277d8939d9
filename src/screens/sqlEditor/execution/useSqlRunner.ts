import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import { useProject } from '../../../hooks/useProject';
import { useWrite, type Write } from '../../../hooks/useWrite';
import { addHistoryEntry } from '../../../persistence/queryHistory';
import { useServices } from '../../../services/ServicesContext';
import { getPreferences } from '../../../state/preferences';
import { createHistoryEntry } from './historyEntry';
import { classifyFailure, type RunFailure } from './runFailure';
import { runSql, type FailedRun, type SqlRun, type SucceededRun } from './runSql';
import { createConfirmation, createSubmission, type RunInput, type Submission } from './submission';

export const HISTORY_QUERY_KEY = ['sqlHistory'];

export interface FailedRunState {
  status: 'failed';
  run: FailedRun;
  failure: RunFailure;
  /** The editor's text when it was run, and the offset of the error in it. */
  text: string;
  errorOffset: number | null;
}

export type RunState =
  | { status: 'idle' }
  | { status: 'running'; isCancelling: boolean; cancel: () => void }
  | { status: 'succeeded'; run: SucceededRun; runId: string }
  | FailedRunState;

function hasOnlyRead(run: SqlRun): boolean {
  if (run.batch.isPlainExplain) return true;
  if (run.status === 'failed' || run.batch.statementCount > 1) return false;
  return run.result.type === 'rows' && !run.result.mayHaveSideEffects;
}

function createFailedState(run: FailedRun, text: string, { sql, textOffset }: Submission): FailedRunState {
  const failure = classifyFailure(run, sql);
  const errorOffset = failure.type === 'sql' && failure.offset !== null ? failure.offset + textOffset : null;
  return { status: 'failed', run, failure, text, errorOffset };
}

interface SqlRunner {
  state: RunState;
  write: Write<RunInput>;
  /** The editor's text at the last run, when History received all of it. */
  recordedText: string | null;
}

/** Runs the editor's SQL through the write path, and records each batch that was sent in History. */
export function useSqlRunner(): SqlRunner {
  const services = useServices();
  const queryClient = useQueryClient();
  const project = useProject();
  const [state, setState] = useState<RunState>({ status: 'idle' });
  const [recordedText, setRecordedText] = useState<string | null>(null);

  // Read on each use, because the switch can change while the confirmation is open.
  const getIsReadOnly = (): boolean => getPreferences(services).readOnlyProjectRefs.includes(project.ref);

  async function executeInput(input: RunInput): Promise<void> {
    const { clock, database, hashing } = services;
    const isReadOnly = getIsReadOnly();
    const submission = createSubmission(input, isReadOnly);
    const { sql } = submission;
    const runId = hashing.createUuid();
    const ranAt = new Date(clock.now()).toISOString();
    const cancelController = new AbortController();

    function cancel(): void {
      cancelController.abort();
      setState({ status: 'running', isCancelling: true, cancel });
    }
    setState({ status: 'running', isCancelling: false, cancel });
    if (input.selection.start === input.selection.end) setRecordedText(input.text);

    const run = await runSql({
      client: project.client,
      clock,
      sql,
      runId,
      isReadOnly,
      cancelSignal: cancelController.signal,
    });
    // A full disk must not make a statement that ran look as if it had failed.
    await addHistoryEntry(database, project, { id: runId, ranAt, ...createHistoryEntry(sql, run) }).catch(
      () => undefined,
    );
    setState(
      run.status === 'failed' ? createFailedState(run, input.text, submission) : { status: 'succeeded', run, runId },
    );

    // A failed batch is invalidated too, because it may have committed a part.
    const changedKey = isReadOnly || hasOnlyRead(run) ? HISTORY_QUERY_KEY : [];
    void queryClient.invalidateQueries({ queryKey: project.getQueryKey(changedKey) });
    if (run.status === 'failed') throw run.error;
  }

  const write = useWrite({
    requiresPro: true,
    isAllowedWhenReadOnly: true,
    getConfirmation: (input: RunInput) => createConfirmation(createSubmission(input, getIsReadOnly()).sql),
    execute: executeInput,
  });
  return { state, write, recordedText };
}
