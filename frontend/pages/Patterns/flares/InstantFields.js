import { parseISO } from 'date-fns/parseISO';
import { StyleSheet, View } from 'react-native';
import { DateField } from '../../../components/inputs/DateField';
import { Field } from '../../../components/inputs/Field';
import { TimeField } from '../../../components/inputs/TimeField';
import { toDateString, toTimeOfDay } from '../../../domain/dates';
import { SPACING } from '../../../styles/tokens';

/** Edits an instant as a date and a time in the phone's time zone. onChange receives a Date. */
export function InstantFields({ dateLabel, timeLabel, value, onChange, error }) {
  const date = toDateString(value);
  const time = toTimeOfDay(value);
  return (
    <Field error={error}>
      <View style={styles.row}>
        <DateField
          label={dateLabel}
          value={date}
          onChange={(newDate) => onChange(parseISO(`${newDate}T${time}`))}
          style={styles.date}
        />
        <TimeField
          label={timeLabel}
          value={time}
          onChange={(newTime) => onChange(parseISO(`${date}T${newTime}`))}
          style={styles.time}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.small },
  date: { flexGrow: 1000, flexBasis: 200 },
  time: { flexGrow: 1, minWidth: 120 },
});
