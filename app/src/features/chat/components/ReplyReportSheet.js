import { useDispatch } from 'react-redux';

import { FeedbackMenu } from '../../practice';
import { reportItem } from '../api';

/** Reports the partner's `line`. Renders nothing without one. */
export function ReplyReportSheet({ chatId, line, onReported, onClose }) {
  const dispatch = useDispatch();
  if (!line) return null;
  return (
    <FeedbackMenu
      item={line}
      textPrefix="chat:report"
      sendReport={(reason) => dispatch(reportItem(chatId, line.id, reason))}
      onReported={() => onReported(line)}
      onClose={onClose}
    />
  );
}
