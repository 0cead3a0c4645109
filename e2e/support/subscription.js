import { getButton } from './fixtures';

/** Buys the subscription on the open paywall, and waits until the paywall is gone. */
export async function subscribe(page) {
  const subscribeButton = getButton(page, /^Subscribe/);
  await subscribeButton.click();
  await subscribeButton.waitFor({ state: 'detached' });
}
