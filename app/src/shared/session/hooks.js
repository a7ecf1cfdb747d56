import { useEffect } from 'react';
import { useSelector } from 'react-redux';

import { useGetProfileQuery, useUpdateProfileMutation } from '../api';
import { useDeviceTimeZone } from '../calendar';
import { selectUiLang } from './preferencesSlice';
import { selectCurrentUser } from './sessionSlice';

/** Returns the signed-in user, or null. */
export function useCurrentUser() {
  return useSelector(selectCurrentUser);
}

/** Returns the profile fields that the device decides. */
export function useDeviceProfile() {
  const uiLang = useSelector(selectUiLang);
  const timeZone = useDeviceTimeZone();
  return { uiLang, timeZone };
}

/**
 * Refreshes the stored user and sends a changed interface language or time zone. A failed update
 * is repeated after the next refresh, which follows a reconnect or a return to the foreground.
 */
export function useProfileSync() {
  const user = useCurrentUser();
  const { uiLang, timeZone } = useDeviceProfile();
  const { fulfilledTimeStamp } = useGetProfileQuery(undefined, {
    skip: !user,
    refetchOnFocus: true,
  });
  const [updateProfile] = useUpdateProfileMutation();
  const isStale = user !== null && (user.uiLang !== uiLang || user.timeZone !== timeZone);

  useEffect(() => {
    if (isStale && fulfilledTimeStamp) updateProfile({ uiLang, timeZone });
  }, [fulfilledTimeStamp, isStale, timeZone, uiLang, updateProfile]);
}
