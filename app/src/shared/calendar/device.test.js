import { renderHook } from '@testing-library/react-native';
import { getCalendars } from 'expo-localization';

import { useDeviceTimeZone } from './device';

afterEach(() => jest.restoreAllMocks());

test.each([null, 'Etc/Unknown'])('the time zone %s is replaced by its offset', (timeZone) => {
  getCalendars.mockReturnValue([{ timeZone }]);
  jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(210);

  const { result } = renderHook(useDeviceTimeZone);

  expect(result.current).toBe('GMT-03:30');
});
