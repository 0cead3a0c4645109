import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../styles/tokens';
import { Card } from '../Card';
import { SwitchRow } from '../inputs/Switch';
import { TimeField } from '../inputs/TimeField';
import { TimeZoneField } from './TimeZoneField';

const TIME_FIELDS = { quietStart: 'quietHours.start', quietEnd: 'quietHours.end' };

/** Edits the values of domain/quietHoursForm.js in form, the result of useForm. */
export function QuietHoursFields({ form: { values, errors, setFields } }) {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <SwitchRow
        title={t('quietHours.title')}
        subtitle={t('quietHours.detail')}
        value={values.isQuietEnabled}
        onChange={(isQuietEnabled) => setFields({ isQuietEnabled })}
      />
      {values.isQuietEnabled && (
        <View style={styles.times}>
          {Object.entries(TIME_FIELDS).map(([name, labelKey]) => (
            <TimeField
              key={name}
              label={t(labelKey)}
              value={values[name]}
              error={errors[name]}
              onChange={(time) => setFields({ [name]: time })}
              style={styles.time}
            />
          ))}
        </View>
      )}
      <TimeZoneField
        value={values.timezone}
        error={errors.timezone}
        onChange={(timezone) => setFields({ timezone })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: SPACING.tiny },
  times: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.gap },
  time: { flexGrow: 1, flexBasis: 130 },
});
