// Translates the free text of Todoist's DATE column into a task's recurrence and dueDate.
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';
import { parseISO } from 'date-fns/parseISO';
import { shiftDate, toDateString } from '../dates';
import { getFirstDueDate } from '../recurrence';
import { getLimits } from '../validation';

const WEEKDAY_NAMES = ['sunday', 'monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday'];
const RELATIVE_DAY_COUNTS = { yesterday: -1, today: 0, tod: 0, tomorrow: 1, tom: 1 };
const UNIT_DAY_COUNTS = { day: 1, week: 7 };
const RECURRENCE_ALIASES = { daily: 'day', everyday: 'day', weekly: 'week', monthly: 'month' };
const TIME_PATTERN =
  /(?:(?:\s+at\s+|\s*@\s*)\d{1,2}(?:[:.]\d\d)?(?:\s*[ap]m)?|(?:\s+|(?<=\d)t)\d{1,2}(?::\d\d){1,2}(?:\s*[ap]m)?|\s+\d{1,2}\s*[ap]m)$/;

// A two-digit year comes first, because `yyyy` also accepts two digits.
const NAMED_MONTH_PATTERNS = ['d MMMM', 'MMMM d'].flatMap((pattern) => [
  pattern,
  `${pattern} yy`,
  `${pattern} yyyy`,
]);
const NUMERIC_PATTERNS = {
  dayFirst: ['d M', 'd M yy', 'd M yyyy'],
  monthFirst: ['M d', 'M d yy', 'M d yyyy'],
};

function parseWithPatterns(text, patterns, today) {
  const day = patterns.map((pattern) => parse(text, pattern, parseISO(today))).find(isValid);
  return day && day.getFullYear() >= 1900 ? toDateString(day) : null;
}

/** Returns 0 for Sunday to 6 for Saturday, or -1. */
function findWeekday(word) {
  const stem = word.replace(/s$/, '');
  return stem.length < 3 ? -1 : WEEKDAY_NAMES.findIndex((name) => name.startsWith(stem));
}

function findNextWeekday(weekday, today) {
  return getFirstDueDate({ recurrence: 'daysOfWeek', daysOfWeek: [weekday] }, today);
}

/** Returns every date that text can mean: none, one, or two when the order of day and month is unknown. */
function listPossibleDates(text, { today, dateOrder }) {
  if (Object.hasOwn(RELATIVE_DAY_COUNTS, text)) return [shiftDate(today, RELATIVE_DAY_COUNTS[text])];
  if (findWeekday(text) >= 0) return [findNextWeekday(findWeekday(text), today)];
  const offset = /^in (\d{1,3}) (day|week)s?$/.exec(text);
  if (offset) return [shiftDate(today, offset[1] * UNIT_DAY_COUNTS[offset[2]])];
  // A spreadsheet writes April 2027 as Apr-27, which is not 27 April.
  if (/^[a-z]+-\d\d$/.test(text)) return [];

  const words = text
    .replace(/(\d)(st|nd|rd|th)\b/, '$1')
    .replace(/\bsept\b/, 'sep')
    .split(/[\s,./-]+/)
    .filter((word) => word && findWeekday(word) < 0)
    .join(' ');
  const parseWords = (patterns) => parseWithPatterns(words, patterns, today);
  if (/^\d{4} /.test(words)) return [parseWords(['yyyy M d'])].filter(Boolean);
  if (/[a-z]/.test(words)) return [parseWords(NAMED_MONTH_PATTERNS)].filter(Boolean);
  const dates = [...new Set(Object.values(NUMERIC_PATTERNS).map(parseWords).filter(Boolean))];
  return dates.length > 1 && dateOrder ? [parseWords(NUMERIC_PATTERNS[dateOrder])] : dates;
}

function buildInterval(intervalDays) {
  if (intervalDays === 1) return { recurrence: 'daily' };
  if (intervalDays === 7) return { recurrence: 'weekly' };
  const { minimum, maximum } = getLimits('task').intervalDays;
  return intervalDays >= minimum && intervalDays <= maximum ? { recurrence: 'interval', intervalDays } : null;
}

function parseWeekdayRule(rule, startDate) {
  const isAlternating = rule.startsWith('other ');
  const words = rule.replace(/^(other|week on) /, '').split(/(?:,|\s|\band\b|&)+/);
  const daysOfWeek = [...new Set(words.map(findWeekday))].sort();
  if (daysOfWeek.includes(-1)) return null;
  if (daysOfWeek.length > 1) return isAlternating ? null : { recurrence: 'daysOfWeek', daysOfWeek };
  return { ...buildInterval(isAlternating ? 14 : 7), dueDate: findNextWeekday(daysOfWeek[0], startDate) };
}

/** Returns the recurrence fields for the words after "every", or null. */
function parseRule(rule, startDate) {
  if (/^(work|week) ?days?$/.test(rule)) return { recurrence: 'weekdays' };
  if (/^(morning|afternoon|evening|night)$/.test(rule)) return { recurrence: 'daily' };
  if (/^(1 )?month$/.test(rule)) return { recurrence: 'monthly', dayOfMonth: parseISO(startDate).getDate() };
  if (rule === 'last day') return { recurrence: 'monthly', dayOfMonth: 31 };

  const monthly = /^(?:month on (?:the )?)?([1-9]|[12]\d|3[01])(?:st|nd|rd|th)?$/.exec(rule);
  if (monthly) return { recurrence: 'monthly', dayOfMonth: Number(monthly[1]) };
  const interval = /^(?:(\d+|other) )?(day|week)s?$/.exec(rule);
  if (!interval) return parseWeekdayRule(rule, startDate);
  const [, multiplier = 1, unit] = interval;
  return buildInterval((multiplier === 'other' ? 2 : multiplier) * UNIT_DAY_COUNTS[unit]);
}

function findRule(text) {
  return Object.hasOwn(RECURRENCE_ALIASES, text)
    ? RECURRENCE_ALIASES[text]
    : /^(?:every|ev)!? (.+)$/.exec(text)?.[1];
}

function parseScheduleText(text, options) {
  const [ruleText, startText = 'today'] = text.split(/ (?:starting(?: on)?|from) /);
  const rule = findRule(ruleText);
  const dates = listPossibleDates(rule ? startText : text, options);
  if (dates.length !== 1) return { problem: dates.length > 1 ? 'ambiguousDate' : 'unknownDate' };
  if (!rule) return { fields: { dueDate: dates[0] } };
  const fields = parseRule(rule, dates[0]);
  if (!fields) return { problem: 'unknownDate' };
  return { fields: { dueDate: getFirstDueDate(fields, dates[0]), ...fields } };
}

/**
 * Returns `{ fields, problem }`: the task fields that text sets, and what was not applied, if anything:
 * 'unknownDate', 'ambiguousDate' or 'timeOfDay'. Words are read in English only.
 * @param options `{ today, dateOrder }`; dateOrder is 'dayFirst', 'monthFirst' or null
 */
export function parseSchedule({ text, language }, options) {
  if (text === '') return {};
  const normalizedText = text.toLowerCase().replace(/\s+/g, ' ');
  const dateText = normalizedText.replace(TIME_PATTERN, '');
  const isEnglish = language === '' || /^en/i.test(language);
  if (!isEnglish && /[^\d\s./-]/.test(dateText)) return { problem: 'unknownDate' };
  const schedule = parseScheduleText(dateText, options);
  return schedule.fields && dateText !== normalizedText ? { ...schedule, problem: 'timeOfDay' } : schedule;
}
