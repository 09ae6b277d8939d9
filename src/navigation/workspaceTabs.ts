import type { IconName } from '../components/Icon';

interface WorkspaceTab {
  routeName: string;
  label: string;
  icon: IconName;
  selectedIcon: IconName;
}

export const WORKSPACE_TABS: WorkspaceTab[] = [
  { routeName: 'database', label: 'Database', icon: 'server-outline', selectedIcon: 'server' },
  { routeName: 'auth', label: 'Auth', icon: 'people-outline', selectedIcon: 'people' },
  { routeName: 'storage', label: 'Storage', icon: 'folder-outline', selectedIcon: 'folder' },
  { routeName: 'api', label: 'API', icon: 'code-slash-outline', selectedIcon: 'code-slash' },
  { routeName: 'monitor', label: 'Monitor', icon: 'pulse-outline', selectedIcon: 'pulse' },
];
