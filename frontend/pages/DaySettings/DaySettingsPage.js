import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, ListCard } from '../../components/Card';
import { DateField } from '../../components/inputs/DateField';
import { SwitchRow } from '../../components/inputs/Switch';
import { TimeField } from '../../components/inputs/TimeField';
import { Page } from '../../components/layout/Page';
import { PageHeader } from '../../components/layout/PageHeader';
import { Note } from '../../components/Note';
import { SectionHeader } from '../../components/SectionHeader';
import { SyncNotice } from '../../components/SyncNotice';
import { useToday } from '../../context/ClockContext';
import { useUser } from '../../context/RecordsContext';
import { usePause } from '../../hooks/usePause';
import { useRecordWriter } from '../../hooks/useRecordWriter';
import { formatDate } from '../../locales/formatDates';

function PauseEndField() {
  const { t } = useTranslation();
  const { pausedUntil, pauseUntil } = usePause();
  const today = useToday();
  const [error, setError] = useState(null);

  function changeDate(date) {
    const isValid = date === null || date > today;
    setError(isValid ? null : { key: 'pause.dateNotAhead' });
    if (isValid) pauseUntil(date);
  }

  return (
    <Card>
      <DateField
        isOptional
        label={t('pause.until')}
        hint={t('pause.untilHint')}
        error={error}
        value={pausedUntil}
        onChange={changeDate}
      />
    </Card>
  );
}

/** The start of the member's day, and the pause. Each change is saved at once. */
export function DaySettingsPage() {
  const { t } = useTranslation();
  const { updateUser } = useRecordWriter();
  const { dayStartTime } = useUser();
  const { isPaused, pauseUntil, resume } = usePause();
  const today = useToday();

  return (
    <Page header={<PageHeader title={t('daySettings.title')} />}>
      <Card>
        <TimeField
          label={t('daySettings.dayStart')}
          hint={t('daySettings.dayStartHint')}
          value={dayStartTime}
          onChange={(time) => updateUser({ dayStartTime: time })}
        />
        <Note
          icon="calendar-today"
          text={t('daySettings.currentDate', { date: formatDate(today, 'weekdayDayMonth') })}
        />
      </Card>
      <SectionHeader title={t('pause.title')} />
      <ListCard>
        <SwitchRow
          icon="pause"
          title={t('pause.switch')}
          subtitle={t('pause.switchHint')}
          value={isPaused}
          onChange={(isOn) => (isOn ? pauseUntil(null) : resume())}
        />
      </ListCard>
      {isPaused && <PauseEndField />}
      <SyncNotice />
    </Page>
  );
}
