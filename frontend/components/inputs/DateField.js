import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { DatePickerModal } from 'react-native-paper-dates';
import { useToday } from '../../context/ClockContext';
import { useTheme } from '../../context/ThemeContext';
import { toDateString } from '../../domain/dates';
import { formatDate } from '../../locales/formatDates';
import { PICKER_LOCALE } from '../../locales/pickerLocale';
import { PickerField } from './PickerField';

/** Picks a YYYY-MM-DD date. With isOptional it can be cleared, which calls onChange with null. */
export function DateField({ label, value, onChange, isOptional, ...fieldProps }) {
  const { reduceMotion } = useTheme();
  const today = useToday();
  const [isPicking, setIsPicking] = useState(false);
  const patternName = value?.slice(0, 4) === today.slice(0, 4) ? 'weekdayDayMonth' : 'dayMonthYear';

  function confirmDate({ date }) {
    setIsPicking(false);
    if (date) onChange(toDateString(date));
  }

  return (
    <>
      <PickerField
        label={label}
        icon="calendar-blank-outline"
        valueText={value && formatDate(value, patternName)}
        onPress={() => setIsPicking(true)}
        onClear={isOptional ? () => onChange(null) : undefined}
        {...fieldProps}
      />
      {isPicking && (
        <DatePickerModal
          visible
          mode="single"
          locale={PICKER_LOCALE}
          label={label}
          date={parseISO(value ?? today)}
          startWeekOnMonday
          animationType={reduceMotion ? 'none' : 'fade'}
          onConfirm={confirmDate}
          onDismiss={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
