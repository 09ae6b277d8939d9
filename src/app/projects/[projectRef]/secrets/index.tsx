export { SecretsScreen as default } from '../../../../screens/secrets/SecretsScreen';
