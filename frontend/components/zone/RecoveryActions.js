import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../context/ClockContext';
import { useServices } from '../../context/ServicesContext';
import { createDatedId, deleteItem, saveItem } from '../../domain/changes';
import { useCurrentZone } from '../../hooks/useCurrentZone';
import { useHaptics } from '../../hooks/useHaptics';
import { useRecordWriter } from '../../hooks/useRecordWriter';
import { useRecoveryActions } from '../../hooks/useRecoveryActions';
import { useSingleTap } from '../../hooks/useSingleTap';
import { useTodayItems } from '../../hooks/useTodayItems';
import { Button } from '../Button';
import { ListCard } from '../Card';
import { ListRow } from '../ListRow';
import { SectionHeader } from '../SectionHeader';
import { RecoveryActionModal } from './RecoveryActionModal';

/** "Do this" records a use. Tapping again before the next check-in takes it back. */
function RecoveryActionRow({ action }) {
  const { t } = useTranslation();
  const { clock, createId } = useServices();
  const { write } = useRecordWriter();
  const { checkIn } = useCurrentZone();
  const playTap = useHaptics();
  const today = useToday();
  const currentUse = useTodayItems('recoveryActionUse').find(
    ({ recoveryActionId, at }) => recoveryActionId === action.id && at >= (checkIn?.at ?? ''),
  );

  function recordUse() {
    playTap();
    const id = createDatedId(today, createId());
    write([
      saveItem('recoveryActionUse', {
        id,
        recoveryActionId: action.id,
        at: clock.now().toISOString(),
        localDate: today,
      }),
    ]);
  }

  const deleteUse = () => write([deleteItem('recoveryActionUse', currentUse.id)]);
  const pressProps = useSingleTap(currentUse ? deleteUse : recordUse);
  return (
    <ListRow
      title={t('common.quoted', { text: action.text })}
      trailing={
        <Button
          variant="tonal"
          tone={action.zone === 'Stop' ? 'Stop' : 'GO'}
          isSmall
          icon={currentUse && 'check'}
          label={t(currentUse ? 'recovery.chosen' : 'recovery.doThis')}
          aria-label={t(currentUse ? 'recovery.chosenLabel' : 'recovery.doThisLabel', { text: action.text })}
          {...pressProps}
        />
      }
    />
  );
}

/** The member's own actions for zone, or an invitation to write one. */
export function RecoveryActions({ zone }) {
  const { t } = useTranslation();
  const actions = useRecoveryActions(zone);
  const [isAdding, setIsAdding] = useState(false);
  return (
    <>
      <SectionHeader title={t(actions.length > 0 ? 'recovery.title' : 'recovery.emptyTitle')} />
      <ListCard>
        {actions.map((action) => (
          <RecoveryActionRow key={action.id} action={action} />
        ))}
        {actions.length === 0 && (
          <ListRow
            icon="pencil-outline"
            tone={zone}
            title={t('recovery.add')}
            subtitle={t('recovery.emptyMessage')}
            onPress={() => setIsAdding(true)}
          />
        )}
      </ListCard>
      <RecoveryActionModal visible={isAdding} onClose={() => setIsAdding(false)} zone={zone} />
    </>
  );
}
