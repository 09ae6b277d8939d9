import { useIsOffline } from '../state/connection';
import { useProject } from './useProject';

/** For a control that leads to a write which another component or the upload queue performs. */
export function useIsWriteDisabled(): boolean {
  const { isReadOnly } = useProject();
  return useIsOffline() || isReadOnly;
}
