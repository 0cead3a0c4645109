import { useTranslation } from 'react-i18next';
import { TextModal } from '../../components/modals/TextModal';
import { saveItem } from '../../domain/changes';
import { getLimits } from '../../domain/validation';
import { useRecordWriter } from '../../hooks/useRecordWriter';

/** Edits the notes of episode. Other props go to the TextModal. */
export function EpisodeNoteModal({ episode, ...modalProps }) {
  const { t } = useTranslation();
  const { write } = useRecordWriter();
  return (
    <TextModal
      multiline
      label={t('sensory.episodes.note')}
      hint={t('sensory.episodes.noteHint')}
      initialText={episode.notes}
      limits={getLimits('sensoryEpisode').notes}
      onSave={(notes) => write([saveItem('sensoryEpisode', { ...episode, notes })])}
      {...modalProps}
    />
  );
}
