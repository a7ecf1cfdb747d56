import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { api } from '../../../shared/api';
import { useDeviceDate } from '../../../shared/calendar';
import { Notice } from '../../../shared/components';
import { Celebration } from '../../practice';
import { selectCelebratedSessionKey, selectSessionKey, sessionCelebrated } from '../missionsSlice';

/** Says that the mission completed a loop, and celebrates once if that reached today's target. */
export function LoopCompletedNotice({ sessionId, targetDay }) {
  const { t } = useTranslation('missions');
  const dispatch = useDispatch();
  const today = useDeviceDate();
  const sessionKey = useSelector((state) => selectSessionKey(state, sessionId));
  const celebratedSessionKey = useSelector(selectCelebratedSessionKey);
  const [isCelebrating] = useState(
    targetDay?.date === today && sessionKey !== celebratedSessionKey,
  );

  useEffect(() => {
    if (isCelebrating) dispatch(sessionCelebrated(sessionKey));
  }, [dispatch, isCelebrating, sessionKey]);

  // The daily reminder follows Home's count.
  useEffect(() => {
    dispatch(api.util.invalidateTags(['Home']));
  }, [dispatch]);

  return (
    <>
      <Celebration result={{ isDailyTargetJustMet: isCelebrating, day: targetDay }} />
      <Notice tone="primary" message={t('result.loopCompleted')} />
    </>
  );
}
