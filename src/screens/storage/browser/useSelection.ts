import { useState } from 'react';

import type { StorageEntry } from '../../../api/storage';
import { useServices } from '../../../services/ServicesContext';

export interface Selection {
  /** Null outside selection mode. */
  keys: ReadonlySet<string> | null;
  /** Enters selection mode if necessary. */
  toggle: (entry: StorageEntry) => void;
  replace: (entries: StorageEntry[]) => void;
  end: () => void;
}

export function useSelection(): Selection {
  const { haptics } = useServices();
  const [keys, setKeys] = useState<ReadonlySet<string> | null>(null);

  function toggle({ key }: StorageEntry): void {
    haptics.play('selection');
    setKeys((previousKeys) => {
      const nextKeys = new Set(previousKeys);
      if (!nextKeys.delete(key)) nextKeys.add(key);
      return nextKeys;
    });
  }

  return {
    keys,
    toggle,
    replace: (entries) => setKeys(new Set(entries.map(({ key }) => key))),
    end: () => setKeys(null),
  };
}
