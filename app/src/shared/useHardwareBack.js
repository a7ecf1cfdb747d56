import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { BackHandler, Platform } from 'react-native';

/**
 * Calls `onBack`, in place of navigating, for Android's back button while the screen is focused.
 * With null, the button navigates.
 */
export function useHardwareBack(onBack) {
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android' || !onBack) return undefined;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onBack();
        return true;
      });
      return () => subscription.remove();
    }, [onBack]),
  );
}
