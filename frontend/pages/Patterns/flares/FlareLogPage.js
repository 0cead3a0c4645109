import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/EmptyState';
import { Page } from '../../../components/layout/Page';
import { PageHeader } from '../../../components/layout/PageHeader';
import { useToday } from '../../../context/ClockContext';
import { useItems } from '../../../context/RecordsContext';
import { getFlareDates, sortNewestFirst } from '../../../domain/flares';
import { MonthList } from '../MonthList';
import { FlareRow } from './FlareRow';
import { LogFlareButton } from './LogFlareButton';

export function FlareLogPage() {
  const { t } = useTranslation();
  const today = useToday();
  const flares = useItems('flare');
  return (
    <Page
      isScrollable={false}
      header={<PageHeader title={t('flares.listTitle')} />}
      footer={<LogFlareButton />}
    >
      <MonthList
        items={sortNewestFirst(flares)}
        getDate={(flare) => getFlareDates(flare, today).startDate}
        renderRow={(flare) => <FlareRow key={flare.id} flare={flare} />}
        ListEmptyComponent={
          <EmptyState icon="fire" title={t('flares.emptyTitle')} message={t('flares.emptyMessage')} />
        }
      />
    </Page>
  );
}
