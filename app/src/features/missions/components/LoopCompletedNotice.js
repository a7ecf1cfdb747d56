import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { api } from '../../../shared/api';
import { useDeviceDate } from '../../../shared/calendar';
import { Notice } from '../../../shared/components';
import { Celebration } from '../../practice';

/** Says that the mission completed a loop, and celebrates if that reached today's target. */
export function LoopCompletedNotice({ targetDay }) {
  const { t } = useTranslation('missions');
  const dispatch = useDispatch();
  const today = useDeviceDate();

  // The daily reminder follows Home's count.
  useEffect(() => {
    dispatch(api.util.invalidateTags(['Home']));
  }, [dispatch]);

  return (
    <>
      <Celebration result={{ isDailyTargetJustMet: targetDay?.date === today, day: targetDay }} />
      <Notice tone="primary" message={t('result.loopCompleted')} />
    </>
  );
}
