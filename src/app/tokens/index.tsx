export { TokensScreen as default } from '../../screens/tokens/TokensScreen';
