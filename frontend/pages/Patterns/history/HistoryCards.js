import { TrendsCard } from './TrendsCard';
import { useDays } from './useDays';
import { ZonesCard } from './ZonesCard';

/** The zone chart and the trends of period, with children between them. Loading history renders no child again. */
export function HistoryCards({ view, onChangeView, period, children }) {
  const { days, status } = useDays(period);
  return (
    <>
      <ZonesCard view={view} onChangeView={onChangeView} period={period} days={days} status={status} />
      {children}
      {status === 'loaded' && <TrendsCard days={days} rangeName={view.rangeName} />}
    </>
  );
}
