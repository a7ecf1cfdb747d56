import { useState } from 'react';

import { useDeleteReviewItemMutation, useSaveWordMutation } from '../../../shared/api';
import { playTapHaptic } from '../../../shared/audio';

/** Adds `entry` to Review or removes it. A failure leaves `isSaved` unchanged and sets `error`. */
export function useSavedEntry(entry, language) {
  const [reviewItemId, setReviewItemId] = useState(entry.reviewItemId);
  const [error, setError] = useState(null);
  const [saveWord, { isLoading: isSaving }] = useSaveWordMutation();
  const [deleteReviewItem, { isLoading: isDeleting }] = useDeleteReviewItemMutation();

  async function saveEntry() {
    const result = await saveWord({ front: entry.gloss, back: entry.headword, lang: language });
    if (result.error) setError(result.error);
    else setReviewItemId(result.data.id);
  }

  async function removeEntry() {
    const result = await deleteReviewItem(reviewItemId);
    // Another device may have removed the item already.
    if (result.error && result.error.code !== 'not_found') setError(result.error);
    else setReviewItemId(null);
  }

  function toggleSaved() {
    setError(null);
    playTapHaptic();
    return reviewItemId ? removeEntry() : saveEntry();
  }

  return { isSaved: Boolean(reviewItemId), isPending: isSaving || isDeleting, error, toggleSaved };
}
