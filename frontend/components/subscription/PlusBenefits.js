import { useTranslation } from 'react-i18next';
import { useFeatures } from '../../hooks/useFeatures';
import { ListCard } from '../Card';
import { ListRow } from '../ListRow';

const BENEFITS = [
  { name: 'timeline', icon: 'chart-timeline', tone: 'GO' },
  { name: 'flares', icon: 'fire', tone: 'Caution' },
  { name: 'boomBust', icon: 'chart-bell-curve', tone: 'Stop' },
  { name: 'companion', icon: 'mirror', tone: 'GO' },
  { name: 'quest', icon: 'sword', tone: 'Caution' },
];

/** Lists what the subscription unlocks on this server. */
export function PlusBenefits() {
  const { t } = useTranslation();
  const hasCompanion = useFeatures()?.companion;
  return (
    <ListCard>
      {BENEFITS.filter(({ name }) => name !== 'companion' || hasCompanion).map(({ name, icon, tone }) => (
        <ListRow
          key={name}
          icon={icon}
          tone={tone}
          title={t(`subscription.benefits.${name}.title`)}
          subtitle={t(`subscription.benefits.${name}.detail`)}
        />
      ))}
    </ListCard>
  );
}
