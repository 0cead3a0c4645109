import { act, screen } from '@testing-library/react-native';
import { buildContact } from '../../test/contactBuilders';
import { FakeApiError } from '../../test/fakeServer';
import {
  enterText,
  flushPromises,
  pressControl,
  readStoredItems,
  renderApp,
  resumeAt,
} from '../../test/renderApp';

const REQUEST_ROUTE = 'POST /contacts/robin/requests';
const NIGHT = { quietStart: '22:00', quietEnd: '07:00' };
const PENDING = { inviteState: 'pending', invitedAt: '2027-02-09T15:00:00.000Z' };

function createRequestRecord(fields) {
  const at = '2027-02-09T15:30:00.000Z';
  const data = { contactId: 'robin', message: 'Are you around?', at, ...fields };
  return { type: 'supportRequest', id: 'request', updatedAt: at, deleted: false, data };
}

async function openSupport(options) {
  const services = await renderApp({ changes: [buildContact()], ...options });
  await pressControl('Support');
  return services;
}

async function openContacts(options) {
  const services = await renderApp(options);
  await pressControl(/More/, 'tab');
  await pressControl(/^Contacts/);
  return services;
}

describe('Support', () => {
  test('a quiet contact becomes active when their quiet hours end', async () => {
    const services = await openSupport({ now: '2027-02-09T23:00:00', changes: [buildContact(NIGHT)] });
    expect(screen.getByRole('button', { name: 'Robin, available 07:00' })).toBeDisabled();

    await resumeAt(services, '2027-02-10T07:00:00');

    expect(screen.getByRole('button', { name: 'Ask for support, Robin' })).toBeEnabled();
  });

  test("the contact's time is shown when it differs from the member's", async () => {
    const changes = [buildContact({ ...NIGHT, timezone: 'America/New_York' })];
    await openSupport({ now: '2027-02-09T23:00:00', changes });

    expect(screen.getByRole('button', { name: 'Robin, available 06:00, 07:00 their time' })).toBeDisabled();
  });

  test('one tap sends the edited message', async () => {
    const sendRequest = jest.fn(() => ({ result: 'sent', record: createRequestRecord() }));
    await openSupport({ routes: { [REQUEST_ROUTE]: sendRequest } });
    await pressControl(/^Edit your message/);
    await enterText('Message', 'Can you sit with me?');
    await pressControl('Save');

    await pressControl('Ask for support, Robin');

    expect(sendRequest.mock.calls).toEqual([[{ message: 'Can you sit with me?' }]]);
    expect(screen.getByText('Sent at 09:30')).toBeOnTheScreen();
  });

  test("offline, a request is not sent and the phone's composer gets the message", async () => {
    const { server, dialer } = await openSupport();
    server.isOffline = true;

    await pressControl('Ask for support, Robin');
    await pressControl('Text Robin');

    expect(screen.getByText('Not sent')).toBeOnTheScreen();
    expect(dialer.composeText).toHaveBeenCalledWith(
      '+14155550132',
      'I could use some support. Are you around?',
    );
  });

  test('a refused request is not shown as sent', async () => {
    const refusal = { result: 'refused', reason: 'quiet_hours', nextAvailableAt: '2027-02-09T18:00:00.000Z' };
    await openSupport({ routes: { [REQUEST_ROUTE]: () => refusal } });

    await pressControl('Ask for support, Robin');

    expect(screen.getByText('It is quiet hours for Robin, who is available 12:00.')).toBeOnTheScreen();
  });

  test('an answer that was missed while disconnected shows on reconnect', async () => {
    const { server, socket } = await openSupport();
    server.outgoingRecords.push(
      createRequestRecord({ answer: 'here', answeredAt: '2027-02-09T15:31:00.000Z' }),
    );

    act(() => socket.connect());

    expect(await screen.findByText("“I'm here”")).toBeOnTheScreen();
  });

  test('with many contacts, only two stand above the crisis lines', async () => {
    const changes = ['Ada', 'Bo', 'Cy', 'Di'].map((name) => buildContact({ id: name, name }));
    await openSupport({ changes });
    expect(screen.getAllByRole('button', { name: /^Ask for support/ })).toHaveLength(2);

    await pressControl('Show all 4 people');

    expect(screen.getByRole('button', { name: 'Ask for support, Di' })).toBeOnTheScreen();
  });
});

describe('Contacts', () => {
  test('a contact added offline is stored in E.164 and is not shown as invited', async () => {
    const services = await openContacts();
    services.server.isOffline = true;
    await pressControl('Invite someone');
    await enterText('Their name', 'Jo');
    await enterText('Phone number', '(415) 555-0199');

    await pressControl('Send invite');

    expect(await readStoredItems(services, 'contact')).toMatchObject([
      { name: 'Jo', address: '+14155550199' },
    ]);
    expect(await screen.findByText(/The invite goes out when the phone next syncs/)).toBeOnTheScreen();
  });

  test('an invalid number gets its error and stores nothing', async () => {
    const services = await openContacts();
    await pressControl('Invite someone');
    await enterText('Their name', 'Jo');
    await enterText('Phone number', '555');

    await pressControl('Send invite');

    expect(screen.getByText(/^Type the whole number/)).toBeOnTheScreen();
    expect(await readStoredItems(services, 'contact')).toEqual([]);
  });

  test('an invite without a channel opens the composer with the share link', async () => {
    const shareLink = {
      url: 'https://example.test/invites/a',
      message: 'Join: https://example.test/invites/a',
    };
    const { dialer } = await openContacts({
      changes: [buildContact({ ...PENDING, inviteDelivery: 'refused' })],
      routes: { 'GET /contacts/robin/share-link': () => shareLink },
    });

    await pressControl('Send it yourself, Robin');
    await pressControl('Open in Messages');

    expect(dialer.composeText).toHaveBeenCalledWith('+14155550132', shareLink.message);
  });

  test('the resend limit says when to retry', async () => {
    const rejectInvite = () =>
      Promise.reject(new FakeApiError(429, 'rate_limited', { 'retry-after': '82800' }));
    await openContacts({
      changes: [buildContact({ ...PENDING, inviteDelivery: 'sent' })],
      routes: { 'POST /contacts/robin/invite': rejectInvite },
    });

    await pressControl('Send again, Robin');

    expect(screen.getByText(/You can send this one tomorrow at 08:31/)).toBeOnTheScreen();
  });

  test('removing a contact asks first', async () => {
    const services = await openContacts({ changes: [buildContact()] });
    await pressControl(/^Edit Robin/);
    await pressControl('Remove contact');
    expect(await readStoredItems(services, 'contact')).toHaveLength(1);

    await pressControl('Remove');
    await flushPromises();

    expect(await readStoredItems(services, 'contact')).toEqual([]);
  });
});
