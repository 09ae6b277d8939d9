import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef } from 'react';

import { useProject } from '../../../hooks/useProject';
import { useProjectQuery } from '../../../hooks/useProjectQuery';
import { readSqlDraft, writeSqlDraft } from '../../../persistence/sqlDrafts';
import { useServices } from '../../../services/ServicesContext';

const SAVE_DELAY_MS = 500;

/** Reads the stored draft once per visit. */
export function useStoredDraft(): UseQueryResult<string> {
  const { database } = useServices();
  const project = useProject();
  return useProjectQuery(['sqlDraft'], () => readSqlDraft(database, project), { gcTime: 0, staleTime: 'static' });
}

/** Stores `text` after a pause in typing, when the app leaves the foreground, and on unmount. */
export function useDraftSaving(text: string): void {
  const { clock, database, lifecycle } = useServices();
  const project = useProject();
  const savedTextRef = useRef<string | null>(text);

  const saveDraft = useEffectEvent(() => {
    if (savedTextRef.current === text) return;
    savedTextRef.current = text;
    // After a failure, the next occasion tries again.
    writeSqlDraft(database, project, text).catch(() => (savedTextRef.current = null));
  });

  useEffect(() => clock.schedule(() => saveDraft(), SAVE_DELAY_MS), [clock, text]);
  useEffect(() => lifecycle.subscribe(() => saveDraft()), [lifecycle]);
  useEffect(() => () => saveDraft(), []);
}
