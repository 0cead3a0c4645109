import { useTranslation } from 'react-i18next';
import { useLocalValue } from '../../context/RecordsContext';
import { useRecordWriter } from '../../hooks/useRecordWriter';
import { ContactRequestList } from '../contacts/ContactRequestList';
import { SectionHeader } from '../SectionHeader';

/** The member's people, with a prepared message whose edits stay on this phone. */
export function SupportPeople() {
  const { t } = useTranslation();
  const { setLocalValues } = useRecordWriter();
  const savedMessage = useLocalValue('supportMessage');
  return (
    <>
      <SectionHeader title={t('support.people')} />
      <ContactRequestList
        message={savedMessage ?? t('support.defaultMessage')}
        onSaveMessage={(supportMessage) => setLocalValues({ supportMessage })}
      />
    </>
  );
}
