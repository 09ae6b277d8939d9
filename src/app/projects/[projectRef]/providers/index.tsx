export { ProvidersScreen as default } from '../../../../screens/providers/ProvidersScreen';
