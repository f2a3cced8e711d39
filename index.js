import { registerApp } from './registerApp';
import { createProductionServices } from './services/createProductionServices';

registerApp(createProductionServices(process.env.EXPO_PUBLIC_API_URL));
