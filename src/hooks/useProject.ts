import type { QueryKey } from '@tanstack/react-query';
import { createContext, use } from 'react';

import type { ProjectClient } from '../api/projectClient';
import type { Project } from '../api/projects';

export interface OpenProject extends Project {
  credentialId: string;
  client: ProjectClient;
  /** The project's read-only switch. */
  isReadOnly: boolean;
  /** Prefixes `key` with the credential id and the project ref. */
  getQueryKey: (key: QueryKey) => QueryKey;
}

export const ProjectContext = createContext<OpenProject | null>(null);

export function useProject(): OpenProject {
  const project = use(ProjectContext);
  if (!project) throw new Error('useProject requires a route under /projects/[projectRef]');
  return project;
}
