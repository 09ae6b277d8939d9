export { InvalidLinkScreen as default } from '../screens/shell/RouteErrorScreen';
