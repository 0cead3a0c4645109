import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { BottomSheet } from '../../../components/modals/BottomSheet';
import { Text } from '../../../components/Text';
import { useUser } from '../../../context/RecordsContext';
import { useServices } from '../../../context/ServicesContext';
import { deleteItem, saveItem } from '../../../domain/changes';
import { createFlare } from '../../../domain/flares';
import { useRecordWriter } from '../../../hooks/useRecordWriter';
import { SeverityChoice } from './SeverityChoice';

/** Opens a sheet in which choosing a severity starts a flare. Props are those of Button. */
export function LogFlareButton(buttonProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { clock, createId } = useServices();
  const { dayStartTime } = useUser();
  const { writeWithUndo } = useRecordWriter();
  const [isOpen, setIsOpen] = useState(false);

  function startFlare(severity) {
    setIsOpen(false);
    const flare = createFlare({ id: createId(), now: clock.now(), dayStartTime, severity });
    writeWithUndo({
      changes: [saveItem('flare', flare)],
      undoChanges: [deleteItem('flare', flare.id)],
      message: t('flares.started'),
    });
  }

  function openEditor() {
    setIsOpen(false);
    navigation.navigate('FlareEditor');
  }

  return (
    <>
      <Button icon="fire" label={t('flares.log')} onPress={() => setIsOpen(true)} {...buttonProps} />
      <BottomSheet visible={isOpen} onClose={() => setIsOpen(false)} title={t('flares.quickTitle')}>
        <Text variant="secondary">{t('flares.quickHint')}</Text>
        <SeverityChoice onChange={startFlare} />
        <Button variant="link" icon="history" label={t('flares.logEarlier')} onPress={openEditor} />
      </BottomSheet>
    </>
  );
}
