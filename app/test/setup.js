import AsyncStorage from '@react-native-async-storage/async-storage';
import { setUpTests } from 'react-native-reanimated';

import { i18n } from '../src/shared/i18n';
import { installSocketServer } from './fakeSocketServer';

setUpTests();

beforeEach(async () => {
  installSocketServer();
  await AsyncStorage.clear();
  await i18n.changeLanguage('en');
});
