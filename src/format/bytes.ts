import { scaleToUnit } from './counts';

/** Uses multiples of 1,024, as PostgreSQL and the platform's upload limit do. */
export function formatBytes(byteCount: number): string {
  return scaleToUnit(byteCount, 1024, [' B', ' kB', ' MB', ' GB', ' TB']);
}
