export { MonitorTabs as default } from '../../../../../navigation/MonitorTabs';

export const unstable_settings = { anchor: 'logs' };
