export { practiceArrivalsSlice } from './arrivalsSlice';
export { AnswerDeliveries } from './components/AnswerDeliveries';
export { CanDoMarker } from './components/CanDoMarker';
export { Celebration } from './components/Celebration';
export { Correction } from './components/Correction';
export { FeedbackCard } from './components/FeedbackCard';
export { FeedbackMenu } from './components/FeedbackMenu';
export { NoMistakesCard } from './components/NoMistakesCard';
export { ObjectiveList } from './components/ObjectiveList';
export { ResultHeader } from './components/ResultHeader';
export { SaveButton } from './components/SaveButton';
export { SpokenExample } from './components/SpokenExample';
export { TargetText, WordPressContext } from './components/TargetText';
export { practiceDraftsSlice, selectPracticeRecordings } from './draftsSlice';
export { useItemChanges } from './hooks/useItemChanges';
export { practiceOutboxHandlers } from './outboxHandlers';
export { AttemptScreen } from './screens/AttemptScreen';
export { NewAttemptScreen } from './screens/NewAttemptScreen';
export { PracticeLayout } from './screens/PracticeLayout';
export { selectAnswerEntries } from './submitAnswer';
export {
  getChangeMarks,
  getFeedbackMarks,
  getItemsWithContext,
  isWordInsertion,
} from './textMarks';
