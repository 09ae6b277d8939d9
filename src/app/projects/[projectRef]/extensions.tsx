export { ExtensionsScreen as default } from '../../../screens/databaseObjects/ExtensionsScreen';
