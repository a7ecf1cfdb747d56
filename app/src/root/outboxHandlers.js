import { practiceOutboxHandlers } from '../features/practice';
import { reviewOutboxHandlers } from '../features/review';

/** The handler of every type of outbox entry. */
export const outboxHandlers = { ...practiceOutboxHandlers, ...reviewOutboxHandlers };
