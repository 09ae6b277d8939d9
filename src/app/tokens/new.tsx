export { AddTokenScreen as default } from '../../screens/tokens/AddTokenScreen';
