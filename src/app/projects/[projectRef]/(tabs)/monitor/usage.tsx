export { UsageScreen as default } from '../../../../../screens/usage/UsageScreen';
