import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { ZonePickerModal } from '../../components/modals/ZonePickerModal';
import { QuietScreenRow } from '../../components/sensory/QuietScreenRow';
import { RecoveryActions } from '../../components/zone/RecoveryActions';
import { saveItem } from '../../domain/changes';
import { useRecordWriter } from '../../hooks/useRecordWriter';
import { Essentials } from './Essentials';

/** What Today shows under the zone card in Stop. */
export function StopPlan({ checkIn }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { write } = useRecordWriter();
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
      <ZonePickerModal
        visible={isPickingZone}
        onClose={() => setIsPickingZone(false)}
        value="Stop"
        onChange={(selectedZone) => write([saveItem('checkIn', { ...checkIn, selectedZone })])}
      />
    </>
  );
}
