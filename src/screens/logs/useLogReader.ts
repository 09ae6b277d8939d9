import { createLogReader, type LogReader } from '../../api/logs';
import { useProject } from '../../hooks/useProject';
import type { AppServices } from '../../services/appServices';
import { memoizeByServices } from '../../services/memoizeByServices';
import { useServices } from '../../services/ServicesContext';

const getReadersByProject = memoizeByServices(() => new Map<string, LogReader>());

function getLogReader(services: AppServices, projectRef: string): LogReader {
  const readers = getReadersByProject(services);
  const reader = readers.get(projectRef) ?? createLogReader(services.clock);
  readers.set(projectRef, reader);
  return reader;
}

/** The rate limit is per user and project, so the reader outlives screens, sources and tokens. */
export function useLogReader(): LogReader {
  return getLogReader(useServices(), useProject().ref);
}
