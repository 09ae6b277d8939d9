export { WorkspaceTabs as default } from '../../../../screens/workspace/WorkspaceTabs';

export const unstable_settings = { anchor: 'database' };
