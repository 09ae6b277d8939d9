export { ApiScreen as default } from '../../../../screens/apiTab/ApiScreen';
