import dayjs from 'dayjs';
import { z } from 'zod/v3';

import { api } from '../../shared/api';
import { addEntry } from '../../shared/outbox';
import { selectReview } from './reviewSlice';
import { storeChanges } from './sync';

const { deleteReviewItem, editReviewItem, gradeReviewItem } = api.endpoints;
const UNTRACKED = { track: false };

// `back` names the item in the notice of a refusal, when the item itself may be gone.
const itemPayloadSchema = z.object({ itemId: z.string(), back: z.string() });

const getGroup = () => 'review';

/** An item that is not cached is deleted or not yet loaded, and is left to the next sync. */
function storeIfCached(itemId, changes) {
  return (dispatch, getState) =>
    itemId in selectReview(getState()).itemsById && dispatch(storeChanges(changes));
}

const storeUpdatedItem = ({ payload }, item) => storeIfCached(payload.itemId, { items: [item] });

/** @type {Record<string, import('../../shared/outbox/sender').OutboxHandler>} */
export const reviewOutboxHandlers = {
  reviewGrade: {
    payloadSchema: itemPayloadSchema.extend({
      grade: z.enum(['gotIt', 'again']),
      gradedAt: z.string(),
      dueTime: z.number(),
    }),
    getGroup,
    buildRequest: ({ id, payload: { itemId, grade, gradedAt } }) =>
      gradeReviewItem.initiate(
        { reviewItemId: itemId, gradeRequest: { id, grade, gradedAt } },
        UNTRACKED,
      ),
    applyResponse: storeUpdatedItem,
  },
  reviewEdit: {
    payloadSchema: itemPayloadSchema.extend({ front: z.string(), editedAt: z.string() }),
    getGroup,
    buildRequest: ({ id, payload: { itemId, front, back, editedAt } }) =>
      editReviewItem.initiate(
        { reviewItemId: itemId, editRequest: { id, front, back, editedAt } },
        UNTRACKED,
      ),
    applyResponse: storeUpdatedItem,
  },
  reviewDeletion: {
    payloadSchema: itemPayloadSchema,
    getGroup,
    buildRequest: ({ payload }) => deleteReviewItem.initiate(payload.itemId, UNTRACKED),
    applyResponse: ({ payload: { itemId } }) => storeIfCached(itemId, { deletedIds: [itemId] }),
  },
};

function addItemEntry(type, item, fields) {
  return addEntry({ type, payload: { itemId: item.id, back: item.back, ...fields } });
}

export function gradeItem(item, grade) {
  const now = dayjs();
  // Stands in for the server's due time until the grade is sent.
  const dueTime = now.add(item.nextIntervalDays[grade], 'day').startOf('day').valueOf();
  return addItemEntry('reviewGrade', item, { grade, gradedAt: now.toISOString(), dueTime });
}

export function editItem(item, { front, back }) {
  return addItemEntry('reviewEdit', item, { front, back, editedAt: new Date().toISOString() });
}

export const deleteItem = (item) => addItemEntry('reviewDeletion', item);
