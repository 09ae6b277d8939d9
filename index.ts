import { registerApp } from './src/registerApp';
import { phoneServices } from './src/services/phoneServices';

registerApp(phoneServices);
