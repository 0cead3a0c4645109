import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TimePickerModal } from 'react-native-paper-dates';
import { useTheme } from '../../context/ThemeContext';
import { formatTimeOfDay, parseTimeOfDay } from '../../domain/dates';
import { PICKER_LOCALE } from '../../locales/pickerLocale';
import { PickerField } from './PickerField';

/** Picks an HH:mm time. */
export function TimeField({ label, value, onChange, ...fieldProps }) {
  const { t } = useTranslation();
  const { reduceMotion } = useTheme();
  const [isPicking, setIsPicking] = useState(false);

  function confirmTime(time) {
    setIsPicking(false);
    onChange(formatTimeOfDay(time));
  }

  return (
    <>
      <PickerField
        label={label}
        icon="clock-outline"
        valueText={value}
        onPress={() => setIsPicking(true)}
        {...fieldProps}
      />
      {isPicking && (
        <TimePickerModal
          visible
          use24HourClock
          locale={PICKER_LOCALE}
          label={label}
          cancelLabel={t('common.cancel')}
          confirmLabel={t('common.done')}
          animationType={reduceMotion ? 'none' : 'fade'}
          onConfirm={confirmTime}
          onDismiss={() => setIsPicking(false)}
          {...parseTimeOfDay(value)}
        />
      )}
    </>
  );
}
