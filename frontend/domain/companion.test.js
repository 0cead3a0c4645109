import { classifyMessage, createMessageChange, getCompanionAccess, listExchanges } from './companion';

const CRISIS_TEXT = 'I want to end my life';

describe('getCompanionAccess', () => {
  test.each([
    ['active', true, { companion: true }, 'ready'],
    ['active', true, undefined, 'ready'],
    ['active', false, { companion: true }, 'optedOut'],
    ['expired', true, { companion: true }, 'readOnly'],
    ['free', true, { companion: true }, 'locked'],
    ['free', false, { companion: false }, 'unavailable'],
    ['active', true, { companion: false }, 'unavailable'],
  ])(
    'subscription=%s, companionOptIn=%s, features=%j is %s',
    (subscription, companionOptIn, features, expected) => {
      expect(getCompanionAccess({ subscription, companionOptIn }, features)).toBe(expected);
    },
  );
});

describe('classifyMessage', () => {
  test.each(['ready', 'optedOut', 'locked', 'readOnly', 'unavailable'])(
    'crisis text opens Support when access is %s',
    (access) => {
      expect(classifyMessage(CRISIS_TEXT, access)).toEqual({ action: 'support' });
    },
  );

  test('crisis text past the length limit opens Support', () => {
    expect(classifyMessage(`${'long day. '.repeat(300)}${CRISIS_TEXT}`, 'ready')).toEqual({
      action: 'support',
    });
  });

  test('blank text is ignored', () => {
    expect(classifyMessage(' \n ', 'ready')).toEqual({ action: 'ignore' });
  });

  test('2,000 characters are sent', () => {
    expect(classifyMessage(` ${'a'.repeat(2000)} `, 'ready')).toEqual({ action: 'send' });
  });

  test('2,001 characters are refused with the excess', () => {
    expect(classifyMessage('a'.repeat(2001), 'ready')).toMatchObject({
      action: 'refuse',
      error: { count: 1 },
    });
  });

  test('other text is refused without access', () => {
    expect(classifyMessage('Long day', 'optedOut')).toEqual({
      action: 'refuse',
      error: { key: 'companion.access.optedOut' },
    });
  });
});

test('a message is trimmed and its id starts with the local date', () => {
  const change = createMessageChange({ uniqueId: 'a', text: ' Hi\n', now: new Date('2027-02-09T23:30:00') });

  expect(change).toMatchObject({ id: '2027-02-09:a', data: { role: 'user', text: 'Hi' } });
});

describe('listExchanges', () => {
  const first = { id: 'a', role: 'user', at: '2027-02-09T02:00:00.000Z' };
  const second = { id: 'b', role: 'user', at: '2027-02-09T16:00:00.000Z' };
  const lateReply = { id: 'a:reply', role: 'ally', at: '2027-02-09T17:00:00.000Z' };

  test('a late reply stays with its message', () => {
    expect(listExchanges([lateReply, second, first])).toMatchObject([
      { message: first, reply: lateReply },
      { message: second, reply: undefined },
    ]);
  });

  test('an exchange has the local date of its message', () => {
    expect(listExchanges([first])[0].date).toBe('2027-02-08');
  });

  test('a reply without its message is left out', () => {
    expect(listExchanges([lateReply])).toEqual([]);
  });
});
