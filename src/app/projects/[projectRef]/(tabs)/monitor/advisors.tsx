export { AdvisorsScreen as default } from '../../../../../screens/advisors/AdvisorsScreen';
