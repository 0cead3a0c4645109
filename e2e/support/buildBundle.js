import { PREVIEW_URL } from './addresses';

/** Requests the preview's bundle once, so that no test's timeout includes Metro's first build. */
export default async function buildBundle() {
  const html = await (await fetch(PREVIEW_URL)).text();
  const [, bundlePath] = html.match(/<script src="([^"]+)"/);
  const response = await fetch(PREVIEW_URL + bundlePath);
  const body = await response.text();
  if (!response.ok) throw new Error(`Metro returned status ${response.status}: ${body}`);
}
