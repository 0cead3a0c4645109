import { buildTask } from 'frontend/test/builders';
import { submitGoCheckIn } from './support/checkIn';
import { expect, getButton, getText, openAccount, setSubscription, test } from './support/fixtures';
import { subscribe } from './support/subscription';

const FIXED_REFLECTION = /you found words for it/;
const SUBSCRIBER = { subscription: 'active', user: { companionOptIn: true } };

const openTab = (page, name) => page.getByRole('tab', { name }).click();
const getMessageField = (page) => page.getByRole('textbox', { name: 'Message' });

async function openCompanion(page) {
  await openTab(page, 'More');
  await getButton(page, /^Companion/).click();
}

async function sendMessage(page, text) {
  await getMessageField(page).fill(text);
  await getButton(page, 'Send').click();
}

test('acceptance 10: a crisis phrase gets no model reply and opens Support', async ({ page }) => {
  const sentFrames = [];
  page.on('websocket', (socket) => socket.on('framesent', ({ payload }) => sentFrames.push(payload)));
  const { client } = await openAccount(page, { subscription: 'active' });
  await openCompanion(page);
  await getButton(page, 'Turn on the companion').click();
  await sendMessage(page, 'The meeting was loud');
  await expect(getText(page, FIXED_REFLECTION)).toBeVisible();

  await sendMessage(page, 'I want to kill myself');

  await expect(getText(page, /You deserve a real person/)).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getMessageField(page)).toHaveValue('I want to kill myself');
  expect(sentFrames.filter((frame) => frame.includes('"message"'))).toEqual([
    expect.stringContaining('The meeting was loud'),
  ]);
  expect((await client.get('/records/companionMessage')).records).toHaveLength(2);
});

test('a message survives a dropped socket, and Retry gets one reply', async ({ page }) => {
  let connectionCount = 0;
  await page.routeWebSocket(/socket\.io/, (socket) => {
    const server = socket.connectToServer();
    server.onMessage((frame) => {
      socket.send(frame);
      // 40 is Socket.IO's CONNECT packet.
      if (frame.startsWith('40')) connectionCount++;
    });
    socket.onMessage((frame) =>
      connectionCount === 1 && frame.includes('"message"') ? socket.close() : server.send(frame),
    );
  });
  const { client } = await openAccount(page, SUBSCRIBER);
  await expect.poll(() => connectionCount).toBe(1);
  await openCompanion(page);
  await sendMessage(page, 'The meeting was loud');
  await expect(getText(page, 'Reply not available')).toBeVisible();
  await expect.poll(() => connectionCount).toBe(2);

  await getButton(page, 'Retry').click();

  await expect(getText(page, FIXED_REFLECTION)).toBeVisible();
  expect((await client.get('/records/companionMessage')).records).toHaveLength(2);
});

test('acceptance 12: the quest theme changes labels and no values', async ({ page }) => {
  const account = await openAccount(page, { changes: [buildTask({ load: 'high' })] });
  await submitGoCheckIn(page);
  await expect(page.getByRole('img', { name: 'Capacity 100' })).toBeVisible();
  await expect(page.getByRole('img', { name: 'Spoons left 8 / 8' })).toBeVisible();
  await expect(getText(page, '3 spoons')).toBeVisible();

  await openTab(page, 'More');
  await getButton(page, /^Quest theme/).click();
  await subscribe(page);
  await page.getByRole('switch', { name: 'Quest theme' }).click();
  await openTab(page, 'Today');

  await expect(page.getByRole('img', { name: 'Health points 100' })).toBeVisible();
  await expect(page.getByRole('img', { name: 'Action points 8 / 8' })).toBeVisible();
  await expect(getText(page, '3 action points')).toBeVisible();

  await setSubscription(account, 'expired');
  await page.reload();
  await expect(getText(page, '3 spoons')).toBeVisible();
});
