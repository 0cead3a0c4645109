import { createContactValues, parsePhoneNumber, toContactFields, validateContact } from './contactForm';
import { buildInvitePreview, getAvailability, listContactEntries, selectFeaturedEntries } from './contacts';
import { listOpenItems, parseInviteToken } from './receivedInvites';
import { getWallClock, searchTimeZones } from './timeZones';
import { hasErrors } from './validation';

const NOW = new Date('2027-02-10T23:00:00Z');
const NIGHT = { quietStart: '22:00', quietEnd: '07:00' };

function createContact(fields) {
  const defaults = { name: 'Robin', role: 'buddy', method: 'sms', address: '+14155550132', timezone: 'UTC' };
  return { id: fields?.name ?? 'Robin', ...defaults, inviteState: 'accepted', ...fields };
}

function createValues(fields) {
  const values = createContactValues(undefined, { memberName: 'Sam', deviceTimeZone: 'UTC' });
  return { ...values, name: 'Jo', phoneText: '415 555 0199', ...fields };
}

describe('availability', () => {
  test('a contact who has not accepted is never available', () => {
    const contact = createContact({ inviteState: 'pending', inviteDelivery: 'sent' });

    expect(getAvailability(contact, NOW)).toEqual({ status: 'sent' });
  });

  test("the contact's own quiet hours replace the member's", () => {
    const contactQuietHours = { quietStart: '00:00', quietEnd: '00:00', timezone: 'UTC' };

    expect(getAvailability(createContact({ ...NIGHT, contactQuietHours }), NOW)).toEqual({
      status: 'available',
    });
  });

  test('quiet hours in an unknown time zone are not available', () => {
    const contact = createContact({ ...NIGHT, timezone: 'Mars/Olympus' });

    expect(getAvailability(contact, NOW)).toEqual({ status: 'unknownTimeZone' });
  });

  test('quiet hours after the last year of the time zone table are not available', () => {
    const now = new Date('2045-06-01T12:00:00Z');

    expect(getAvailability(createContact(NIGHT), now)).toEqual({ status: 'unknownTimeZone' });
  });

  test('entries are ordered available, quiet, then the rest', () => {
    const contacts = [
      createContact({ name: 'Ada', inviteState: 'declined' }),
      createContact({ name: 'Bo', ...NIGHT }),
      createContact({ name: 'Cy' }),
    ];

    expect(listContactEntries(contacts, [], NOW).map(({ contact }) => contact.name)).toEqual([
      'Cy',
      'Bo',
      'Ada',
    ]);
  });

  test('a request from the day before is not shown', () => {
    const requests = [{ id: 'old', contactId: 'Robin', at: '2027-02-09T23:00:00.000Z' }];

    expect(listContactEntries([createContact()], requests, NOW)[0].request).toBeUndefined();
  });

  test('the contact who was asked last is featured', () => {
    const contacts = ['Ada', 'Bo', 'Cy'].map((name) => createContact({ name }));
    const entries = listContactEntries(
      contacts,
      [{ id: 'new', contactId: 'Cy', at: NOW.toISOString() }],
      NOW,
    );

    expect(selectFeaturedEntries(entries, 2).map(({ contact }) => contact.name)).toEqual(['Ada', 'Cy']);
  });
});

describe('the contact form', () => {
  test.each([
    ['(415) 555-0132', 'US', '+14155550132'],
    ['\u202a1 415\u2011555\u20110132\u202c', 'US', '+14155550132'],
    ['07700 900123', 'GB', '+447700900123'],
    ['+44 (0)7700 900123', 'US', '+447700900123'],
    ['0044 7700 900123', 'DE', '+447700900123'],
    ['+447700900123', '', '+447700900123'],
    ['07700 900123', '', undefined],
    ['555-0132', 'US', undefined],
    ['415 555 0132 ext. 4', 'US', undefined],
    ['soon', 'US', undefined],
  ])('text=%j in region=%j parses as %s', (text, region, expectedNumber) => {
    expect(parsePhoneNumber(text, region)?.number).toBe(expectedNumber);
  });

  test.each([
    [{ name: ' ' }, 'name', 'contactEditor.nameRequired'],
    [{ phoneText: '' }, 'phoneText', 'contactEditor.phoneInvalid'],
    [{ phoneText: '415-555-0132' }, 'phoneText', 'contactEditor.duplicate'],
    [{ method: 'push', email: 'jo@' }, 'email', 'signIn.emailInvalid'],
    [{ timezone: 'constructor' }, 'timezone', 'quietHours.timeZoneInvalid'],
    [{ quietStart: '24:00' }, 'quietStart', 'quietHours.timeInvalid'],
    [{ quietEnd: '22:00' }, 'quietEnd', 'quietHours.timesEqual'],
  ])('%j is an error of %s', (fields, fieldName, expectedKey) => {
    const errors = validateContact(createValues(fields), { region: 'US', otherContacts: [createContact()] });

    expect(errors[fieldName].key).toBe(expectedKey);
  });

  test('an email contact needs no phone number', () => {
    const values = createValues({ method: 'push', email: ' Jo@Example.test ', phoneText: '' });

    expect(hasErrors(validateContact(values, { region: 'US', otherContacts: [] }))).toBe(false);
  });

  test('a changed address drops the consent of the old one', () => {
    const contact = createContact();

    expect({ ...contact, ...toContactFields(createValues(), contact, 'US') }.inviteState).toBeUndefined();
  });

  test('the same number, typed differently, keeps consent', () => {
    const contact = createContact();
    const fields = toContactFields(createValues({ phoneText: '(415) 555 0132' }), contact, 'US');

    expect({ ...contact, ...fields }.inviteState).toBe('accepted');
  });

  test("the preview of a member without a name uses the server's fallback", () => {
    expect(buildInvitePreview({ role: 'buddy', memberName: '', linkText: 'LINK' })).toMatch(
      /^Someone you know invited you.*\n\n.*: LINK$/,
    );
  });
});

describe('time zones', () => {
  test.each([
    ['new york', 'America/New_York'],
    ['São Paulo', 'America/Sao_Paulo'],
    ['india', 'Asia/Kolkata'],
    ['pacific', 'America/Los_Angeles'],
  ])('query=%j finds %s among its first results', (query, timezone) => {
    expect(searchTimeZones(query).slice(0, 5)).toContainEqual(expect.objectContaining({ timezone }));
  });

  test.each([
    ['Asia/Calcutta', '04:30'],
    ['Europe/Kiev', '01:00'],
    ['Europe/Kyiv', '01:00'],
    ['America/St_Johns', '19:30'],
  ])('the wall clock of %s is %s', (timezone, expectedTime) => {
    expect(getWallClock(timezone, NOW).timeOfDay).toBe(expectedTime);
  });
});

describe('received invites', () => {
  test.each([
    ['https://evenkeel.example/invites/a1-B_2', 'a1-B_2'],
    ['evenkeel://invites/abc?source=mail', 'abc'],
    ['exp://192.0.2.1:8081/--/invites/abc/', 'abc'],
    ['https://evenkeel.example/invites/', null],
    ['https://evenkeel.example/invites/abc/response', null],
    [null, null],
  ])('url=%j has token=%j', (url, expectedToken) => {
    expect(parseInviteToken(url)).toBe(expectedToken);
  });

  test('answering the latest request leaves nothing open', () => {
    const requests = [{ id: 'latest', answer: 'here' }, { id: 'earlier' }];

    expect(listOpenItems([{ id: 'invite', state: 'accepted', requests }])).toEqual([]);
  });
});
