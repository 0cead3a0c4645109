import { Note } from '../../components/Note';
import { useHistoryNotice } from './useHistoryNotice';

/** Says that history is loading or unreadable. status is that of useHistory. */
export function HistoryStatus({ status }) {
  const notice = useHistoryNotice(status);
  return notice && <Note {...notice} />;
}
