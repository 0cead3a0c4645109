import { i18n } from './i18n';

const MAX_HOUR_COUNT = 47;

/** Returns minuteCount rounded to one unit: "40 minutes", "28 hours" or "3 days". */
export function formatDuration(minuteCount) {
  if (minuteCount < 1) return i18n.t('flares.duration.underMinute');
  if (minuteCount < 60) return i18n.t('flares.duration.minutes', { count: Math.floor(minuteCount) });
  const hourCount = Math.round(minuteCount / 60);
  if (hourCount <= MAX_HOUR_COUNT) return i18n.t('flares.duration.hours', { count: hourCount });
  return i18n.t('flares.duration.days', { count: Math.round(hourCount / 24) });
}
