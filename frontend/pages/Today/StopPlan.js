import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { QuietScreenRow } from '../../components/sensory/QuietScreenRow';
import { RecoveryActions } from '../../components/zone/RecoveryActions';
import { Essentials } from './Essentials';
import { PickZoneModal } from './PickZoneModal';

/** What Today shows under the zone card in Stop. */
export function StopPlan() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isPickingZone, setIsPickingZone] = useState(false);
  return (
    <>
      <RecoveryActions zone="Stop" />
      <Essentials />
      <QuietScreenRow />
      <ButtonRow>
        <Button
          variant="quiet"
          label={t('today.checkInAgain')}
          onPress={() => navigation.navigate('CheckIn')}
        />
        <Button variant="quiet" label={t('today.changeZone')} onPress={() => setIsPickingZone(true)} />
      </ButtonRow>
      <PickZoneModal visible={isPickingZone} onClose={() => setIsPickingZone(false)} />
    </>
  );
}
