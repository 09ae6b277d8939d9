export { AuthScreen as default } from '../../../../screens/users/AuthScreen';
