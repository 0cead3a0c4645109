import { useState } from 'react';
import { useNow } from '../../context/ClockContext';
import { useLocalValue, useUser } from '../../context/RecordsContext';
import { useServices } from '../../context/ServicesContext';
import {
  copyLastAnswers,
  createDraft,
  isDraftAbandoned,
  isDraftExpired,
  suggestCheckInKind,
} from '../../domain/checkIns';
import { useLastAnsweredCheckIn } from '../../hooks/useLastAnsweredCheckIn';
import { useQuestionnaire } from '../../hooks/useQuestionnaire';
import { useRecordWriter } from '../../hooks/useRecordWriter';
import { useTodayItems } from '../../hooks/useTodayItems';

/**
 * Resumes the stored draft unless it has expired or is not of requestedKind. Every change is stored.
 * A draft that expires on the open page is replaced by one with `isRestarted`.
 */
export function useCheckInDraft({ kind: requestedKind, startsFromLastAnswers } = {}) {
  const { clock, createId } = useServices();
  const { setLocalValues } = useRecordWriter();
  const user = useUser();
  const displayedTime = useNow();
  const storedDraft = useLocalValue('checkInDraft');
  const completedKinds = useTodayItems('checkIn').map(({ kind }) => kind);
  const questionnaire = useQuestionnaire();
  const lastCheckIn = useLastAnsweredCheckIn();

  function startDraft(now, kind = suggestCheckInKind(user, now, completedKinds)) {
    return createDraft({ uniqueId: createId(), kind, now, dayStartTime: user.dayStartTime });
  }

  function openDraft() {
    const now = clock.now();
    const canResume =
      storedDraft &&
      !isDraftExpired(storedDraft, now) &&
      (!requestedKind || requestedKind === storedDraft.kind);
    return canResume ? { ...storedDraft, activeAt: now.toISOString() } : startDraft(now, requestedKind);
  }

  const [draft, setDraft] = useState(() =>
    startsFromLastAnswers && lastCheckIn
      ? copyLastAnswers({ ...openDraft(), stepIndex: 0 }, lastCheckIn, questionnaire)
      : openDraft(),
  );

  if (isDraftAbandoned(draft, displayedTime)) setDraft({ ...startDraft(displayedTime), isRestarted: true });

  function updateDraft(fields) {
    const nextDraft = { ...draft, ...fields, activeAt: clock.now().toISOString() };
    setDraft(nextDraft);
    setLocalValues({ checkInDraft: nextDraft });
  }

  return {
    draft,
    updateDraft,
    canCopyAnswers: Boolean(lastCheckIn) && !draft.copiedFromDate,
    copyAnswers: () => updateDraft(copyLastAnswers(draft, lastCheckIn, questionnaire)),
    removeStoredDraft: () => setLocalValues({ checkInDraft: undefined }),
  };
}
