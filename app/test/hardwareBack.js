import { act } from 'expo-router/testing-library';
import { BackHandler, Platform } from 'react-native';

const cleanups = [];

afterEach(() => cleanups.splice(0).forEach((cleanup) => cleanup()));

/** Makes the platform Android, and returns a function that presses its back button. */
export function mockHardwareBack() {
  const listeners = new Set();
  const platformMock = jest.replaceProperty(Platform, 'OS', 'android');
  const listenerSpy = jest
    .spyOn(BackHandler, 'addEventListener')
    .mockImplementation((_, listener) => {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    });

  cleanups.push(
    () => platformMock.restore(),
    () => listenerSpy.mockRestore(),
  );
  // Android calls the newest listener first and stops at one that returns true.
  return function pressHardwareBack() {
    act(() => {
      [...listeners].reverse().some((listener) => listener());
    });
  };
}
