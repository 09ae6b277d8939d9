import type { PlatformState, Project } from '../../state';
import { generateTraffic } from './generatedTraffic';
import type { LogRecord } from './logRecords';

const MAX_RECORD_COUNT = 20_000;

interface LogStore {
  /** Whether projects with the shop seed also have generated traffic. */
  hasGeneratedTraffic: boolean;
  /** A record with a later `ingestedAtMs` arrives late; more records than a page make a burst. */
  addRecords(projectRef: string, records: LogRecord[]): void;
  listRecords(project: Project, startMs: number, endMs: number, nowMs: number): LogRecord[];
}

const storesByState = new WeakMap<PlatformState, LogStore>();

function createLogStore(): LogStore {
  const recordsByProject = new Map<string, LogRecord[]>();
  const store: LogStore = {
    hasGeneratedTraffic: true,
    addRecords(projectRef, records) {
      const heldRecords = recordsByProject.get(projectRef) ?? [];
      recordsByProject.set(projectRef, heldRecords.concat(records).slice(-MAX_RECORD_COUNT));
    },
    listRecords(project, startMs, endMs, nowMs) {
      const hasTraffic = store.hasGeneratedTraffic && project.seedName === 'shop';
      return (recordsByProject.get(project.ref) ?? [])
        .concat(hasTraffic ? generateTraffic(startMs, Math.min(endMs, nowMs)) : [])
        .filter(
          ({ timestampMs, ingestedAtMs = timestampMs }) =>
            timestampMs >= startMs && timestampMs <= endMs && ingestedAtMs <= nowMs,
        );
    },
  };
  return store;
}

/** The logs of the stand-in that has this `state`. */
export function getLogStore(state: PlatformState): LogStore {
  const store = storesByState.get(state) ?? createLogStore();
  storesByState.set(state, store);
  return store;
}
