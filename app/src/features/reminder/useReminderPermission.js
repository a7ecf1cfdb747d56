import { useEffect, useState } from 'react';

import { subscribeToAppState } from '../../shared/calendar';
import { useServices } from '../../shared/services';

/** Reads the permission again when `isEnabled` changes and on return from the system settings. */
export function useReminderPermission(isEnabled) {
  const { reminderScheduler } = useServices();
  const [permission, setPermission] = useState(null);

  useEffect(() => {
    const readPermission = () => reminderScheduler.getPermission().then(setPermission);
    readPermission();
    return subscribeToAppState(readPermission);
  }, [isEnabled, reminderScheduler]);

  return [permission, setPermission];
}
