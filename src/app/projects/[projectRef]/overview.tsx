export { OverviewScreen as default } from '../../../screens/overview/OverviewScreen';
