export { ActionPaywallScreen as default } from '../screens/paywall/ActionPaywallScreen';
