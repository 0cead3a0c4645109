import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import { saveItem } from '../../domain/changes';
import { getNextOrder } from '../../domain/sorting';
import { getLimits } from '../../domain/validation';
import { useRecordWriter } from '../../hooks/useRecordWriter';
import { useRecoveryActions } from '../../hooks/useRecoveryActions';
import { Button } from '../Button';
import { TextModal } from '../modals/TextModal';

/** Adds a recovery action for zone, or edits action when it is given. */
export function RecoveryActionModal({ visible, onClose, zone, action }) {
  const { t } = useTranslation();
  const { createId } = useServices();
  const { write, deleteWithUndo } = useRecordWriter();
  const actions = useRecoveryActions(zone);

  function saveAction(text) {
    const savedAction = action ?? { id: createId(), zone, order: getNextOrder(actions) };
    return write([saveItem('recoveryAction', { ...savedAction, text })]);
  }

  function deleteAction() {
    onClose();
    deleteWithUndo('recoveryAction', action, t('recovery.deleted'));
  }

  return (
    <TextModal
      visible={visible}
      onClose={onClose}
      title={t(action ? 'recovery.edit' : 'recovery.add')}
      label={t(`recovery.label.${zone}`)}
      initialText={action?.text}
      limits={getLimits('recoveryAction').text}
      requiredKey="recovery.required"
      onSave={saveAction}
    >
      {action && <Button variant="danger" label={t('common.delete')} onPress={deleteAction} />}
    </TextModal>
  );
}
