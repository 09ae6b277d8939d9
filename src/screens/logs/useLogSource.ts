import { useNavigation } from 'expo-router';
import { useEffect } from 'react';

import { useServices } from '../../services/ServicesContext';
import { LOG_SOURCES, type LogSource } from '../../sql/logs/logSources';
import { setPreference, usePreference } from '../../state/preferences';

/** The remembered source. A link's `linkedSource` replaces it once and is then removed from the route. */
export function useLogSource(linkedSource: LogSource | undefined): [LogSource, (source: LogSource) => void] {
  const services = useServices();
  const navigation = useNavigation<{ setParams: (params: { source: undefined }) => void }>();
  const storedValue = usePreference('logSource');
  const storedSource = LOG_SOURCES.find((source) => source === storedValue) ?? 'api';

  useEffect(() => {
    if (!linkedSource) return;
    void setPreference(services, 'logSource', linkedSource);
    navigation.setParams({ source: undefined });
  }, [services, navigation, linkedSource]);

  return [linkedSource ?? storedSource, (source) => void setPreference(services, 'logSource', source)];
}
