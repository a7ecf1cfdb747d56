import { createDeviceServices } from './src/root/createDeviceServices';
import { registerApp } from './src/root/registerApp';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL must be set to the API address at build time.');

registerApp(createDeviceServices({ apiUrl }));
