import { pressControl, renderApp } from './renderApp';

/** From a tab, opens the row of Settings whose name matches rowName. */
export async function openSettingsRow(rowName) {
  await pressControl(/More/, 'tab');
  await pressControl(/^Settings/);
  await pressControl(rowName);
}

/** Renders the app as renderApp does, and opens that row. */
export async function openSettingsPage(rowName, options) {
  const services = await renderApp(options);
  await openSettingsRow(rowName);
  return services;
}
