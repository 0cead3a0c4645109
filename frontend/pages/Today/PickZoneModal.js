import { ZonePickerModal } from '../../components/modals/ZonePickerModal';
import { useUser } from '../../context/RecordsContext';
import { useServices } from '../../context/ServicesContext';
import { saveItem } from '../../domain/changes';
import { buildPickedCheckIn, createDraft, isZoneCorrection, suggestCheckInKind } from '../../domain/checkIns';
import { useCurrentZone } from '../../hooks/useCurrentZone';
import { useRecordWriter } from '../../hooks/useRecordWriter';

/** Saves the chosen zone as a new check-in without answers, or as a correction of one that was just made. */
export function PickZoneModal({ visible, onClose }) {
  const { clock, createId } = useServices();
  const { write } = useRecordWriter();
  const user = useUser();
  const { zone, checkIn } = useCurrentZone();

  function applyZone(selectedZone, now) {
    if (checkIn && isZoneCorrection(checkIn, now)) return { ...checkIn, selectedZone };
    // The time alone decides the kind, so that a pick in the morning does not use up the mid-day check-in.
    const kind = suggestCheckInKind(user, now, []);
    const draft = createDraft({ uniqueId: createId(), kind, now, dayStartTime: user.dayStartTime });
    return buildPickedCheckIn(draft, [], now, selectedZone);
  }

  function pickZone(selectedZone) {
    if (selectedZone !== zone) write([saveItem('checkIn', applyZone(selectedZone, clock.now()))]);
  }

  return <ZonePickerModal visible={visible} onClose={onClose} value={zone} onChange={pickZone} />;
}
