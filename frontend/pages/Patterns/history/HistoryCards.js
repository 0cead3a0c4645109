import { TrendsCard } from './TrendsCard';
import { useDays } from './useDays';
import { ZonesCard } from './ZonesCard';

/**
 * The zone chart and the trends of period, with children between them. When other history loads, children keep
 * their identity and both cards compare their days by value, so none of them renders again.
 */
export function HistoryCards({ view, onChangeView, period, children }) {
  const { days, status } = useDays(period);
  return (
    <>
      <ZonesCard view={view} onChangeView={onChangeView} period={period} days={days} status={status} />
      {children}
      <TrendsCard days={days} rangeName={view.rangeName} />
    </>
  );
}
