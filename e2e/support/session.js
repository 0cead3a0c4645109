import { getButton } from './fixtures';

/** Makes /sync respond with 401 and relaunches the app, which opens on Today with an expired session. */
export async function expireSession(page) {
  await page.route('**/sync', (route) =>
    route.fulfill({ status: 401, json: { error: { code: 'unauthorized', message: 'session is expired' } } }),
  );
  await page.reload();
  await getButton(page, /Sign in again to sync/).waitFor();
}
