import { scaleToUnit } from './counts';

/** Uses multiples of 1,024, as PostgreSQL and the platform's upload limit do. */
export function formatBytes(byteCount: number): string {
  // A whole number of two digits reads better without its decimal: 48 kB, 50 MB.
  return scaleToUnit(byteCount, 1024, [' B', ' kB', ' MB', ' GB', ' TB']).replace(/(\d\d)\.0 /, '$1 ');
}
