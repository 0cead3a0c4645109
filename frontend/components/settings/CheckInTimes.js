import { useTranslation } from 'react-i18next';
import { useUser } from '../../context/RecordsContext';
import { CHECK_IN_KINDS } from '../../domain/checkIns';
import { USER_DEFAULTS } from '../../domain/user';
import { useRecordWriter } from '../../hooks/useRecordWriter';
import { Card, ListCard } from '../Card';
import { SwitchRow } from '../inputs/Switch';
import { TimeField } from '../inputs/TimeField';
import { ReminderSwitch } from './ReminderSwitch';

export function CheckInTimes() {
  const { t } = useTranslation();
  const { checkinTimes } = useUser();
  const { updateUser } = useRecordWriter();
  const updateTimes = (times) => updateUser({ checkinTimes: { ...checkinTimes, ...times } });
  return (
    <>
      <ReminderSwitch />
      <Card>
        {CHECK_IN_KINDS.filter((kind) => checkinTimes[kind]).map((kind) => (
          <TimeField
            key={kind}
            label={t(`checkInTimes.${kind}`)}
            value={checkinTimes[kind]}
            onChange={(time) => updateTimes({ [kind]: time })}
          />
        ))}
      </Card>
      <ListCard>
        <SwitchRow
          title={t('checkInTimes.middayEnabled')}
          value={Boolean(checkinTimes.midday)}
          onChange={(isEnabled) =>
            updateTimes({ midday: isEnabled ? USER_DEFAULTS.checkinTimes.midday : null })
          }
        />
      </ListCard>
    </>
  );
}
