export { TokenSetupScreen as default } from '../screens/tokens/TokenSetupScreen';
