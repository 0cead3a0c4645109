import { ZonePickerModal } from '../../components/modals/ZonePickerModal';
import { useUser } from '../../context/RecordsContext';
import { useServices } from '../../context/ServicesContext';
import { saveItem } from '../../domain/changes';
import { buildPickedCheckIn, createDraft, suggestCheckInKind } from '../../domain/checkIns';
import { useRecordWriter } from '../../hooks/useRecordWriter';
import { useTodayItems } from '../../hooks/useTodayItems';

/** Saves the chosen zone as a new check-in without answers. */
export function PickZoneModal({ visible, onClose, zone }) {
  const { clock, createId } = useServices();
  const { write } = useRecordWriter();
  const user = useUser();
  const completedKinds = useTodayItems('checkIn').map(({ kind }) => kind);

  function pickZone(selectedZone) {
    const now = clock.now();
    const kind = suggestCheckInKind(user, now, completedKinds);
    const draft = createDraft({ uniqueId: createId(), kind, now, dayStartTime: user.dayStartTime });
    write([saveItem('checkIn', buildPickedCheckIn(draft, [], now, selectedZone))]);
  }

  return <ZonePickerModal visible={visible} onClose={onClose} value={zone} onChange={pickZone} />;
}
