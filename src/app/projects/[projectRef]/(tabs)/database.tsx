export { DatabaseScreen as default } from '../../../../screens/tables/DatabaseScreen';
