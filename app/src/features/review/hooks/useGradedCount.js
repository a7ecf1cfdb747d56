import dayjs from 'dayjs';
import { useState } from 'react';

import { useCurrentUser } from '../../../shared/session';

/** Returns `[count, incrementCount]`. The count starts again on a new day or in a new language. */
export function useGradedCount(now) {
  const key = `${useCurrentUser()?.targetLang}/${dayjs(now).format('YYYY-MM-DD')}`;
  const [countsByKey, setCountsByKey] = useState({});
  const incrementCount = () => setCountsByKey((counts) => ({ [key]: (counts[key] ?? 0) + 1 }));
  return [countsByKey[key] ?? 0, incrementCount];
}
