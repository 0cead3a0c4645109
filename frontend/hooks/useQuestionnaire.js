import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useItems } from '../context/RecordsContext';
import { buildQuestionnaire } from '../domain/dimensions';

/** Returns every dimension with its questions, as `[{ dimension, questions }]`, enabled or not. */
export function useQuestionnaire() {
  const { t } = useTranslation();
  const dimensions = useItems('dimension');
  const questions = useItems('question');
  return useMemo(() => buildQuestionnaire(dimensions, questions, t), [dimensions, questions, t]);
}
