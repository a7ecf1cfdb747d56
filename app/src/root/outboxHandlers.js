import { missionsOutboxHandlers } from '../features/missions';
import { practiceOutboxHandlers } from '../features/practice';
import { reviewOutboxHandlers } from '../features/review';

/** The handler of every type of outbox entry. */
export const outboxHandlers = {
  ...missionsOutboxHandlers,
  ...practiceOutboxHandlers,
  ...reviewOutboxHandlers,
};
