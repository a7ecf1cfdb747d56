import { IconCircle } from '../../../shared/components';
import { CountRing } from './CountRing';

/** The badge of an achieved can-do, or the ring of its successes so far. */
export function CanDoMarker({ canDo, size }) {
  if (canDo.achievedAt) return <IconCircle name="ribbon" tone="warning" size={size} />;
  return <CountRing value={canDo.transferSuccesses} max={canDo.requiredSuccesses} size={size} />;
}
