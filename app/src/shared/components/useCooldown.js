import { useEffect, useState } from 'react';

// Android's double tap timeout.
export const COOLDOWN_MS = 300;

/** Returns true for `COOLDOWN_MS` after mount and after each change of `key`, if it is defined. */
export function useCooldown(key) {
  const [elapsedKey, setElapsedKey] = useState(undefined);

  useEffect(() => {
    if (key === undefined) return undefined;
    const timeoutId = setTimeout(() => setElapsedKey(key), COOLDOWN_MS);
    return () => clearTimeout(timeoutId);
  }, [key]);

  return key !== undefined && key !== elapsedKey;
}
