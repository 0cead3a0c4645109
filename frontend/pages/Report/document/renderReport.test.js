import { buildReport, DETAIL_SECTIONS, SUMMARY_SECTIONS } from '../../../domain/report';
import { renderReport } from './renderReport';

const TODAY = '2027-03-10';
const ALL_SECTIONS = [...SUMMARY_SECTIONS, ...DETAIL_SECTIONS];
const DATED_FIELDS = { id: 'id', localDate: TODAY, at: `${TODAY}T18:00:00.000Z` };

/** Renders a report that has text in every field that a member writes. */
function renderWithText(text, sectionNames = ALL_SECTIONS) {
  const answers = [{ text, kind: 'scale3', value: 0, strain: 1 }];
  const records = {
    checkIns: [{ ...DATED_FIELDS, zone: 'Stop', answers, wentWell: text }],
    flares: [{ id: 'id', start: DATED_FIELDS.at, severity: 4, triggers: [text], notes: text }],
    recoveryActions: [{ id: 'action', text, order: 0 }],
    recoveryUses: [{ ...DATED_FIELDS, recoveryActionId: 'action' }],
    episodes: [{ ...DATED_FIELDS, notes: text }],
    completions: [{ ...DATED_FIELDS, taskId: 'task', title: text }],
  };
  const report = buildReport(records, { startDate: '2027-03-01', endDate: TODAY }, TODAY);
  return renderReport(report, { sectionNames, displayName: '<Sam>', today: TODAY });
}

test('F19: a member’s text is intact, and is never markup', () => {
  const html = renderWithText('<loud> café, "bad" & 🥄\n=1+1');

  expect(html).toContain('&lt;loud&gt; café, &quot;bad&quot; &amp; 🥄\n=1+1');
  expect(html).not.toMatch(/<loud>|<Sam>/);
});

test('sections that are turned off leave nothing in the document', () => {
  const html = renderWithText('Private', ['zones']);

  expect(html).not.toMatch(/private|flare/i);
});

test('text that the first page cuts short is repeated in full later', () => {
  const text = 'Lights off and headphones on. '.repeat(5);

  const [, laterPages] = renderWithText(text, ['recovery']).split('<div class="details">');

  expect(laterPages).toContain(text);
});
