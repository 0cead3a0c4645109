import { describeAnswer } from '../../../components/zone/describeAnswer';
import { getFlareDates } from '../../../domain/flares';
import { getEpisodeMinutes } from '../../../domain/sensory';
import { getEffectiveZone } from '../../../domain/zone';
import { i18n } from '../../../locales/i18n';
import { formatShortDate, renderMemberText, renderTable, translate } from './markup';

const formatLocalDate = ({ localDate }) => formatShortDate(localDate);

function describeFlareDates(flare, today) {
  const { startDate, endDate } = getFlareDates(flare, today);
  const start = formatShortDate(startDate);
  if (!flare.end) return translate('ongoing', { start });
  return startDate === endDate ? start : translate('period', { start, end: formatShortDate(endDate) });
}

export function renderFlareTable(flares, { today, hasNotes }) {
  const renderTriggers = ({ triggers = [] }) => renderMemberText(triggers.join(', '));
  const renderNotes = ({ notes }) => notes && renderMemberText(i18n.t('common.quoted', { text: notes }));
  return renderTable(flares, {
    dates: (flare) => describeFlareDates(flare, today),
    severity: ({ severity }) => translate('severity', { severity }),
    ...(hasNotes
      ? { details: (flare) => [renderTriggers(flare), renderNotes(flare)] }
      : { triggers: renderTriggers }),
  });
}

export function renderRecoveryTable(recoveryStats) {
  return renderTable(recoveryStats, {
    action: ({ action }) => renderMemberText(i18n.t('common.quoted', { text: action.text })),
    timesUsed: ({ timesUsed }) => timesUsed,
    better: ({ betterCount, comparedCount }) =>
      comparedCount > 0 ? translate('better', { betterCount, comparedCount }) : translate('notCompared'),
  });
}

function describeZones(checkIns) {
  const zones = checkIns.map(getEffectiveZone).filter(Boolean);
  return zones.map((zone) => i18n.t(`zones.${zone}`)).join(', ');
}

function renderStrainedAnswers(checkIns) {
  const lines = checkIns
    .flatMap(({ answers }) => answers)
    .filter(({ strain }) => strain > 0)
    .map((answer) => translate('answer', { question: answer.text, answer: describeAnswer(answer, i18n.t) }));
  return renderMemberText([...new Set(lines)].join('\n'));
}

/** For each of DETAIL_SECTIONS, the columns of its table. */
export const DETAIL_COLUMNS = {
  sensory: {
    date: formatLocalDate,
    length: (episode) =>
      episode.endedAt && translate('minuteCount', { count: Math.max(1, getEpisodeMinutes(episode)) }),
    notes: ({ notes }) => renderMemberText(notes),
  },
  wentWell: { date: formatLocalDate, notes: ({ wentWell }) => renderMemberText(wentWell) },
  tasks: {
    task: ({ title }) => renderMemberText(title),
    timesDone: ({ timesDone }) => timesDone,
    lastDone: formatLocalDate,
  },
  checkIns: {
    date: ({ date }) => formatShortDate(date),
    zones: ({ checkIns }) => describeZones(checkIns),
    answers: ({ checkIns }) => renderStrainedAnswers(checkIns),
  },
};
