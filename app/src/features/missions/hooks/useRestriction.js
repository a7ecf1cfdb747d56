import { useTranslation } from 'react-i18next';

import { formatDateTime } from '../../../shared/formatDateTime';
import { useServices } from '../../../shared/services';

/** Returns `{icon, title, message}` when the learner cannot queue from `lobby`, otherwise null. */
export function useRestriction(lobby) {
  const { t, i18n } = useTranslation('missions');
  const { callDevice } = useServices();

  function describeRestriction(name, icon, time) {
    // The quota usually resets at midnight, which a 12-hour clock makes look like noon.
    const values = { time: time && formatDateTime(time, i18n.language, { hourCycle: 'h23' }) };
    return {
      icon,
      title: t(`restrictions.${name}.title`),
      message: t(`restrictions.${name}.message`, values),
    };
  }

  switch (lobby.unavailableReason) {
    case 'account_suspended': {
      const { until } = lobby.suspension;
      return describeRestriction(until ? 'suspended' : 'banned', 'hand-left-outline', until);
    }
    case 'missions_english_only':
      return describeRestriction('englishOnly', 'language-outline');
    case 'mission_quota_exceeded':
      return describeRestriction('quota', 'moon-outline', lobby.quota.resetsAt);
    default:
      return callDevice.isAvailable() ? null : describeRestriction('noCalls', 'call-outline');
  }
}
