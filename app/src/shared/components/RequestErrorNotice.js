import { useErrorMessage } from '../api';
import { useTheme } from '../theme';
import { Notice } from './Notice';

/** Describes an `ApiError` above a footer's button. Renders nothing without `error`. */
export function RequestErrorNotice({ error, action }) {
  const getErrorMessage = useErrorMessage();
  const { spacing } = useTheme();
  if (!error) return null;
  return (
    <Notice
      tone="error"
      message={getErrorMessage(error)}
      action={action}
      style={{ marginBottom: spacing.sm }}
    />
  );
}
