import { selectEvidenceRecordings } from '../features/missions';
import { selectPlacementRecording } from '../features/placement';
import { selectPracticeRecordings } from '../features/practice';

/** Returns the ids of the recordings that the `draft` slices hold. */
export function selectDraftRecordingIds(state) {
  const recordings = [
    ...selectEvidenceRecordings(state),
    ...selectPracticeRecordings(state),
    selectPlacementRecording(state),
  ];
  return recordings.flatMap((recording) => recording?.id ?? []);
}
