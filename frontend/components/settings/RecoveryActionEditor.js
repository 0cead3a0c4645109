import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecoveryActions } from '../../hooks/useRecoveryActions';
import { ZONE_ICONS } from '../../styles/icons';
import { Button } from '../Button';
import { ListCard } from '../Card';
import { ListRow } from '../ListRow';
import { RecoveryActionModal } from '../zone/RecoveryActionModal';
import { ReorderButton } from './ReorderButton';

/** Lists, adds, edits and reorders the recovery actions of one zone. */
export function RecoveryActionEditor({ zone }) {
  const { t } = useTranslation();
  const actions = useRecoveryActions(zone);
  const [editing, setEditing] = useState(null);
  const zoneName = t(`zones.${zone}`);
  return (
    <>
      <ListCard>
        <ListRow
          icon={ZONE_ICONS[zone]}
          tone={zone}
          title={zoneName}
          subtitle={t(`zonePicker.${zone}`)}
          trailing={
            <Button
              variant="tonal"
              tone={zone}
              isSmall
              icon="plus"
              label={t('common.add')}
              aria-label={t('recovery.addFor', { zone: zoneName })}
              onPress={() => setEditing({})}
            />
          }
        />
        {actions.map((action) => (
          <ListRow
            key={action.id}
            title={t('common.quoted', { text: action.text })}
            onPress={() => setEditing({ action })}
          />
        ))}
      </ListCard>
      <ReorderButton
        recordType="recoveryAction"
        items={actions}
        getTitle={({ text }) => t('common.quoted', { text })}
        label={t('reorder.actions', { zone: zoneName })}
      />
      <RecoveryActionModal
        visible={Boolean(editing)}
        onClose={() => setEditing(null)}
        zone={zone}
        action={editing?.action}
      />
    </>
  );
}
