export type ProjectStatus = 'COMING_UP' | 'ACTIVE_HEALTHY' | 'INACTIVE' | 'PAUSED' | 'UNKNOWN';

const STATUSES_BY_WIRE_STATUS = new Map<string, ProjectStatus>([
  ['ACTIVE_HEALTHY', 'ACTIVE_HEALTHY'],
  ['COMING_UP', 'COMING_UP'],
  ['RESTORING', 'COMING_UP'],
  ['RESTARTING', 'COMING_UP'],
  ['UPGRADING', 'COMING_UP'],
  ['RESIZING', 'COMING_UP'],
  ['RIGHTSIZING', 'COMING_UP'],
  ['PROMOTING', 'COMING_UP'],
  ['INACTIVE', 'PAUSED'],
  ['PAUSING', 'PAUSED'],
  ['GOING_DOWN', 'INACTIVE'],
  ['REMOVED', 'INACTIVE'],
  ['INIT_FAILED', 'INACTIVE'],
  ['RESTORE_FAILED', 'INACTIVE'],
]);

export function getProjectStatus(wireStatus: string): ProjectStatus {
  return STATUSES_BY_WIRE_STATUS.get(wireStatus) ?? 'UNKNOWN';
}

/** True while the status is expected to change without any action. A new project reports UNKNOWN at first. */
export function isInTransition(wireStatus: string): boolean {
  return getProjectStatus(wireStatus) === 'COMING_UP' || ['PAUSING', 'GOING_DOWN', 'UNKNOWN'].includes(wireStatus);
}
