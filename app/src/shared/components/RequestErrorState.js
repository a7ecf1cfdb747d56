import { useErrorMessage } from '../api';
import { ErrorState, OfflineState } from './StateView';

/** The state for an `ApiError`. Other props are those of `ErrorState`. */
export function RequestErrorState({ error, ...stateProps }) {
  const getErrorMessage = useErrorMessage();
  if (error.kind === 'offline') return <OfflineState {...stateProps} />;
  return <ErrorState message={getErrorMessage(error)} {...stateProps} />;
}
