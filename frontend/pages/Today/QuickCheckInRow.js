import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { useLastAnsweredCheckIn } from '../../hooks/useLastAnsweredCheckIn';
import { PickZoneModal } from './PickZoneModal';

/** The two short ways to set the day's first zone. */
export function QuickCheckInRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasLastAnswers = Boolean(useLastAnsweredCheckIn());
  const [isPickingZone, setIsPickingZone] = useState(false);
  return (
    <>
      <ButtonRow>
        <Button
          variant="link"
          isSmall
          icon="gesture-tap"
          label={t('today.pickZone')}
          onPress={() => setIsPickingZone(true)}
        />
        {hasLastAnswers && (
          <Button
            variant="link"
            isSmall
            icon="history"
            label={t('today.lastAnswers')}
            onPress={() => navigation.navigate('CheckIn', { startsFromLastAnswers: true })}
          />
        )}
      </ButtonRow>
      <PickZoneModal visible={isPickingZone} onClose={() => setIsPickingZone(false)} />
    </>
  );
}
