import '@expo/metro-runtime';

import { registerApp } from '../src/root/registerApp';
import { createDevServices } from './createDevServices';

registerApp(createDevServices());
