import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../context/RecordsContext';
import { QUADRANTS } from '../../domain/matrix';

const APPEARANCES = {
  urgentLow: { icon: 'lightning-bolt-outline', tone: 'GO' },
  urgentHigh: { icon: 'flag-outline', tone: 'Caution' },
  notUrgentLow: { icon: 'leaf', tone: 'neutral' },
  notUrgentHigh: { icon: 'image-filter-hdr', tone: 'Stop' },
};

/** Returns an object of quadrant id to the quadrant with its `icon`, `tone`, `urgency` and `load` labels, and `name`. */
export function useQuadrants() {
  const { t } = useTranslation();
  const { matrixAxis } = useUser();
  return useMemo(() => {
    const entries = QUADRANTS.map(({ id, fields }) => {
      const urgency = t(fields.urgent ? 'tasks.urgency.urgent' : 'tasks.urgency.notUrgent');
      const load = t(`tasks.load.${matrixAxis}.${fields.load}`);
      const name = t('matrix.quadrantName', { urgency, load });
      return [id, { id, fields, urgency, load, name, ...APPEARANCES[id] }];
    });
    return Object.fromEntries(entries);
  }, [t, matrixAxis]);
}
