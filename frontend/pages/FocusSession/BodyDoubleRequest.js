import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ContactRequestList } from '../../components/contacts/ContactRequestList';
import { Checkbox } from '../../components/inputs/Checkbox';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { useItems } from '../../context/RecordsContext';

/** Asks a body double to join. The message names the task only while the member has ticked that. */
export function BodyDoubleRequest({ task }) {
  const { t } = useTranslation();
  const [isTitleShared, setIsTitleShared] = useState(false);
  const hasBodyDouble = useItems('contact').some(
    ({ role, inviteState }) => role === 'bodyDouble' && inviteState === 'accepted',
  );
  const message = isTitleShared ? t('focus.requestWithTitle', { title: task.title }) : t('focus.request');
  return (
    <>
      <SectionHeader title={t('focus.company')} />
      {hasBodyDouble && (
        <ListRow
          leading={
            <Checkbox
              label={t('focus.shareTitle')}
              isChecked={isTitleShared}
              onPress={() => setIsTitleShared(!isTitleShared)}
            />
          }
          title={t('focus.shareTitle')}
        />
      )}
      {/* The key discards an edited message, which could still hold the title. */}
      <ContactRequestList key={message} role="bodyDouble" message={message} />
    </>
  );
}
