import { router, useIsFocused } from 'expo-router';
import { useEffect } from 'react';

import type { Project } from '../../api/projects';
import { routes } from '../../navigation/routes';
import { useServices } from '../../services/ServicesContext';
import { defineStore } from '../../state/defineStore';
import { getPreferences } from '../../state/preferences';

const { getStore } = defineStore({ hasLaunched: false });

/** Once per launch, opens the last project above Projects, unless a deep link opened another screen. */
export function useReopenLastProject(cachedProjects: Project[] | undefined): void {
  const services = useServices();
  const isFocused = useIsFocused();

  useEffect(() => {
    const store = getStore(services);
    if (store.getState().hasLaunched) return;
    store.setState({ hasLaunched: true });

    const lastProject = cachedProjects?.find(({ ref }) => ref === getPreferences(services).lastProjectRef);
    if (isFocused && lastProject) router.push(routes.workspace(lastProject.ref));
  }, [services, isFocused, cachedProjects]);
}
