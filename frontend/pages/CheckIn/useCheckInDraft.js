import { useState } from 'react';
import { useLocalValue, useUser } from '../../context/RecordsContext';
import { useServices } from '../../context/ServicesContext';
import { createDraft, isDraftExpired, suggestCheckInKind } from '../../domain/checkIns';
import { useRecordWriter } from '../../hooks/useRecordWriter';
import { useTodayItems } from '../../hooks/useTodayItems';

/** Resumes the stored draft unless it has expired or is not of requestedKind. Every change is stored. */
export function useCheckInDraft(requestedKind) {
  const { clock, createId } = useServices();
  const { setLocalValues } = useRecordWriter();
  const user = useUser();
  const storedDraft = useLocalValue('checkInDraft');
  const completedKinds = useTodayItems('checkIn').map(({ kind }) => kind);

  const [draft, setDraft] = useState(() => {
    const now = clock.now();
    const canResume =
      storedDraft &&
      !isDraftExpired(storedDraft, now) &&
      (!requestedKind || requestedKind === storedDraft.kind);
    if (canResume) return storedDraft;
    const kind = requestedKind ?? suggestCheckInKind(user, now, completedKinds);
    return createDraft({ uniqueId: createId(), kind, now, dayStartTime: user.dayStartTime });
  });

  function updateDraft(fields) {
    const nextDraft = { ...draft, ...fields };
    setDraft(nextDraft);
    setLocalValues({ checkInDraft: nextDraft });
  }

  return { draft, updateDraft, removeStoredDraft: () => setLocalValues({ checkInDraft: undefined }) };
}
