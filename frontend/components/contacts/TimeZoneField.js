import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../context/ClockContext';
import { getCityName, getWallClock, isKnownTimeZone, searchTimeZones } from '../../domain/timeZones';
import { ChoiceList } from '../inputs/ChoiceList';
import { PickerField } from '../inputs/PickerField';
import { TextField } from '../inputs/TextField';
import { BottomSheet } from '../modals/BottomSheet';
import { Note } from '../Note';

const MAX_OPTION_COUNT = 30;

export function getDeviceTimeZone() {
  return new Intl.DateTimeFormat().resolvedOptions().timeZone;
}

function TimeZoneSearch({ value, onChange, describeZone }) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const nearbyZones = [...new Set([value, getDeviceTimeZone()])].filter(isKnownTimeZone);
  const matches = query.trim() ? searchTimeZones(query) : nearbyZones.map((timezone) => ({ timezone }));
  const options = matches
    .slice(0, MAX_OPTION_COUNT)
    .map(({ timezone, label }) => ({ value: timezone, title: describeZone(timezone), subtitle: label }));

  return (
    <>
      <TextField
        autoFocus
        autoCorrect={false}
        inputMode="search"
        label={t('quietHours.search')}
        hint={t('quietHours.searchHint')}
        value={query}
        onChangeText={setQuery}
      />
      {options.length > 0 ? (
        <ChoiceList label={t('quietHours.timeZone')} options={options} value={value} onChange={onChange} />
      ) : (
        query !== '' && <Note text={t('quietHours.noMatches')} />
      )}
      {matches.length > options.length && (
        <Note text={t('quietHours.moreMatches', { count: matches.length - options.length })} />
      )}
    </>
  );
}

/** Picks an IANA time zone by search. Each zone shows its current time, which is easier to check than its name. */
export function TimeZoneField({ value, onChange, error }) {
  const { t } = useTranslation();
  const now = useNow();
  const [isPicking, setIsPicking] = useState(false);
  const describeZone = (timezone) =>
    t('quietHours.timeZoneValue', {
      city: getCityName(timezone),
      time: getWallClock(timezone, now).timeOfDay,
    });

  function chooseZone(timezone) {
    setIsPicking(false);
    onChange(timezone);
  }

  return (
    <>
      <PickerField
        label={t('quietHours.timeZone')}
        icon="earth"
        valueText={isKnownTimeZone(value) ? describeZone(value) : ''}
        error={error}
        onPress={() => setIsPicking(true)}
      />
      <BottomSheet visible={isPicking} onClose={() => setIsPicking(false)} title={t('quietHours.timeZone')}>
        <TimeZoneSearch value={value} onChange={chooseZone} describeZone={describeZone} />
      </BottomSheet>
    </>
  );
}
