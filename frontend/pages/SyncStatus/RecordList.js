import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ListCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { useNow } from '../../context/ClockContext';
import { sortByField } from '../../domain/sorting';
import { getRecordName } from '../../domain/syncStatus';
import { formatDayAndTime } from '../../locales/formatDayAndTime';

const PAGE_SIZE = 20;

function describeRecord(record, t) {
  const typeName = t([`syncStatus.types.${record.type}`, 'syncStatus.types.other']);
  if (record.deleted) return t('syncStatus.deleted', { typeName });
  const name = getRecordName(record);
  return name ? t('syncStatus.named', { typeName, name }) : typeName;
}

/** Lists unsynced records, newest first, each with its time or the reason for its rejection. */
export function RecordList({ title, records }) {
  const { t } = useTranslation();
  const now = useNow();
  const [shownCount, setShownCount] = useState(PAGE_SIZE);
  if (records.length === 0) return null;

  const describeState = ({ rejection, updatedAt }) =>
    rejection
      ? t([`syncStatus.reasons.${rejection.code}`, 'syncStatus.reasons.other'])
      : t('syncStatus.changed', { when: formatDayAndTime(updatedAt, now) });
  const shownRecords = sortByField(records, 'updatedAt').reverse().slice(0, shownCount);

  return (
    <>
      <SectionHeader title={title} />
      <ListCard>
        {shownRecords.map((record) => (
          <ListRow
            key={`${record.type}/${record.id}`}
            title={describeRecord(record, t)}
            subtitle={describeState(record)}
          />
        ))}
      </ListCard>
      {records.length > shownCount && (
        <Button
          variant="link"
          label={t('syncStatus.showMore', { count: records.length - shownCount })}
          onPress={() => setShownCount(shownCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}
