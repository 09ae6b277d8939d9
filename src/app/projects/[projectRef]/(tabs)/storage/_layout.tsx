export { StorageLayout as default } from '../../../../../screens/storage/StorageLayout';

export const unstable_settings = { anchor: 'index' };
