import isDeepEqual from 'fast-deep-equal';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useItem } from '../../context/RecordsContext';
import { useServices } from '../../context/ServicesContext';
import { saveItem } from '../../domain/changes';
import { createDecision, normalizeDecision, validateSteps } from '../../domain/decisions';
import { useRecordWriter } from '../../hooks/useRecordWriter';

const AUTOSAVE_DELAY_MS = 500;

/** Holds the decision being edited, or a new one without decisionId, and saves it when typing pauses. */
export function useDecisionDraft(decisionId) {
  const { clock, createId } = useServices();
  const { write } = useRecordWriter();
  const openedDecision = useItem('decision', decisionId);
  const [decision, setDecision] = useState(
    () => openedDecision ?? createDecision({ id: createId(), now: clock.now() }),
  );
  const [savedDecision, setSavedDecision] = useState(decision);
  const autosaveTimer = useRef(null);
  const isDirty = !isDeepEqual(decision, savedDecision);

  const cancelAutosave = useCallback(() => clearTimeout(autosaveTimer.current), []);

  /** Stores version unless a step is invalid. Resolves with whether it is stored. */
  const saveDecision = useCallback(
    async (version) => {
      cancelAutosave();
      if (validateSteps(version).some(Boolean)) return false;
      const isSaved = await write([saveItem('decision', normalizeDecision(version))]);
      if (isSaved) setSavedDecision(version);
      return isSaved;
    },
    [write, cancelAutosave],
  );

  const initialDecision = useRef(decision);
  useEffect(() => {
    if (decision === initialDecision.current) return undefined;
    autosaveTimer.current = setTimeout(() => saveDecision(decision), AUTOSAVE_DELAY_MS);
    return cancelAutosave;
  }, [decision, saveDecision, cancelAutosave]);

  return { decision, setDecision, isDirty, saveDecision, cancelAutosave };
}
