export { NewUserScreen as default } from '../../../screens/users/NewUserScreen';
