import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { createId } from '../../../shared/api';
import { evidenceDraftChanged, selectEvidenceDraft, selectSessionKey } from '../missionsSlice';
import { selectEvidenceEntry, submitEvidence, withdrawEvidence } from '../outboxHandlers';

const IDLE = { isPending: false, error: null };

/** `evidence` is an earlier statement whose evaluation failed, or null. */
function createDraft(evidence) {
  return {
    mode: evidence?.text ? 'text' : 'voice',
    text: evidence?.text ?? '',
    recording: null,
    solvedClaim: evidence?.solvedClaim ?? null,
    keepAudio: false,
    evidenceId: null,
  };
}

/** The stored draft of the session's evidence. `isQueued` means that the outbox will retry it. */
export function useEvidence(session) {
  const sessionId = session.id;
  const dispatch = useDispatch();
  const sessionKey = useSelector((state) => selectSessionKey(state, sessionId));
  const storedDraft = useSelector((state) => selectEvidenceDraft(state, sessionKey));
  const entry = useSelector((state) => selectEvidenceEntry(state, sessionId));
  const [submission, setSubmission] = useState(IDLE);
  const draft = storedDraft ?? createDraft(session.evidence);

  function changeDraft(changes) {
    setSubmission(IDLE);
    dispatch(withdrawEvidence(sessionId));
    const changedDraft = { ...draft, ...changes, evidenceId: null };
    dispatch(evidenceDraftChanged({ sessionKey, draft: changedDraft }));
  }

  async function submitDraft() {
    const sentDraft = { ...draft, evidenceId: draft.evidenceId ?? createId() };
    dispatch(evidenceDraftChanged({ sessionKey, draft: sentDraft }));
    setSubmission({ isPending: true, error: null });
    const error = await dispatch(submitEvidence(sessionId, sentDraft)).catch((failure) => failure);
    setSubmission({ isPending: false, error });
  }

  return {
    draft,
    changeDraft,
    submitDraft,
    isPending: submission.isPending,
    isQueued: Boolean(entry) && !entry.refusal,
    error: entry?.refusal ?? submission.error,
  };
}
