import { buildTask } from 'frontend/test/builders';
import { submitStopCheckIn } from './support/checkIn';
import { createAccount, expect, getButton, getText, signIn, test } from './support/fixtures';

async function openPhone(browser, { email, timezoneId, time }) {
  const page = await (await browser.newContext({ timezoneId })).newPage();
  await page.clock.install({ time: new Date(time) });
  await signIn(page, email);
  return page;
}

async function listData(client, type) {
  return (await client.get(`/records/${type}`)).records.map(({ data }) => data);
}

test('F7: a check-in keeps its date when it is edited in another time zone', async ({ browser }) => {
  const { email, client } = await createAccount();
  const time = '2027-06-10T08:00:00+09:00';
  const tokyoPhone = await openPhone(browser, { email, timezoneId: 'Asia/Tokyo', time });
  await submitStopCheckIn(tokyoPhone);
  await expect.poll(() => listData(client, 'checkIn')).toHaveLength(1);

  const losAngelesPhone = await openPhone(browser, { email, timezoneId: 'America/Los_Angeles', time });
  await getButton(losAngelesPhone, 'Change zone').click();
  await losAngelesPhone.getByRole('radio', { name: 'Caution' }).click();

  await expect
    .poll(() => listData(client, 'checkIn'))
    .toMatchObject([{ localDate: '2027-06-10', selectedZone: 'Caution' }]);
});

for (const timezoneId of ['America/Los_Angeles', 'Pacific/Auckland']) {
  test(`F8: a due date is unchanged by an edit in ${timezoneId}`, async ({ browser }) => {
    const { email, client } = await createAccount({
      changes: [buildTask({ title: 'Rent', dueDate: '2027-03-01' })],
    });
    const page = await openPhone(browser, { email, timezoneId, time: '2027-02-01T12:00:00Z' });

    await getText(page, 'Due 1 March').click();
    await getButton(page, 'Due date, Monday 1 March').click();
    await page.getByRole('dialog').getByRole('button', { name: 'Save' }).click();
    await page.getByRole('textbox', { name: 'Task' }).fill('Pay rent');
    await getButton(page, 'Save').click();

    await expect
      .poll(() => listData(client, 'task'))
      .toMatchObject([{ title: 'Pay rent', dueDate: '2027-03-01' }]);
  });
}
