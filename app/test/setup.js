import AsyncStorage from '@react-native-async-storage/async-storage';
import { setUpTests } from 'react-native-reanimated';

import { i18n } from '../src/shared/i18n';
import { installSocketServer } from './fakeSocketServer';
import { setFontScale } from './fontScale';

setUpTests();

beforeEach(async () => {
  installSocketServer();
  // The Jest preset's font scale is 2.
  setFontScale(1);
  await AsyncStorage.clear();
  await i18n.changeLanguage('en');
});
