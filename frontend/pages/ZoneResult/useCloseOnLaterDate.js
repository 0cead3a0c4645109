import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useToday } from '../../context/ClockContext';
import { useUser } from '../../context/RecordsContext';
import { useServices } from '../../context/ServicesContext';
import { useForeground } from '../../context/useForeground';
import { getLocalDate } from '../../domain/dates';

/** Closes the page when the app returns to it on a later date, on which its zone no longer applies. */
export function useCloseOnLaterDate() {
  const navigation = useNavigation();
  const { clock } = useServices();
  const { dayStartTime } = useUser();
  const [openedDate] = useState(useToday());

  useForeground(
    useCallback(() => {
      if (navigation.isFocused() && getLocalDate(clock.now(), dayStartTime) > openedDate) navigation.goBack();
    }, [navigation, clock, dayStartTime, openedDate]),
  );
}
