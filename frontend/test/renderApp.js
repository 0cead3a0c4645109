import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import App from '../App';
import { saveItem } from '../domain/changes';
import { markSynced, toWireRecord } from '../domain/recordVersions';
import { RecordStore } from '../storage/RecordStore';
import { saveSession } from '../storage/sessionStorage';
import { emitAppState } from './appState';
import { assertValidRecord } from './recordValidator';
import { createTestServices } from './testServices';

export const TEST_USER_ID = 'test-user';

let renderedServices = null;

function openStore({ storage, clock }) {
  return RecordStore.open({ storage, clock, userId: TEST_USER_ID });
}

// Every record that a page test leaves in storage must match the OpenAPI file.
afterEach(async () => {
  const storedValues = [...(renderedServices?.storage.values ?? [])];
  const buckets = storedValues
    .filter(([key]) => key.includes(':active:'))
    .map(([, value]) => JSON.parse(value));
  buckets.flat().map(toWireRecord).forEach(assertValidRecord);
  renderedServices = null;
});

async function storeAccount(services, user, changes) {
  const store = await openStore(services);
  await store.write([
    saveItem('user', { id: TEST_USER_ID, displayName: 'Sam', onboardingCompleted: true, ...user }),
    ...changes,
  ]);
  await store.updateRecords((cache) => cache.listRecords().map(markSynced));
  const renewedAt = services.clock.now().toISOString();
  await saveSession(services.secureStorage, {
    token: 'token',
    userId: TEST_USER_ID,
    email: 'sam@example.test',
    renewedAt,
  });
}

/** Lets pending storage and fake-server promises finish. */
export function flushPromises() {
  return act(() => new Promise((resolve) => setTimeout(resolve)));
}

/** Renders App on services, as a launch of the phone app would. */
async function launchApp(services) {
  renderedServices = services;
  render(<App services={services} />);
  await screen.findAllByRole('button');
  await flushPromises();
}

export function relaunchApp(services) {
  screen.unmount();
  return launchApp(services);
}

/**
 * Renders the whole app, signed in unless isSignedOut, with changes already synced. Returns its services.
 * @param options `{ user, changes, now, routes, services, isSignedOut }`; `services` override the stand-ins
 */
export async function renderApp({ user, changes = [], isSignedOut, services: overrides, ...options } = {}) {
  const services = { ...createTestServices(options), ...overrides };
  if (!isSignedOut) await storeAccount(services, user, changes);
  await launchApp(services);
  return services;
}

/** Returns the items of type that are in the phone's storage. */
export async function readStoredItems(services, type) {
  const store = await openStore(services);
  await store.loadHistory(type);
  return store.listItems(type);
}

/** Presses the control with this accessible name, and waits for what that starts. */
export async function pressControl(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
  await flushPromises();
}

export async function chooseOption(groupLabel, optionName) {
  const group = await screen.findByLabelText(groupLabel);
  fireEvent.press(within(group).getByRole('radio', { name: optionName }));
  await flushPromises();
}

export async function enterText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await flushPromises();
}

/** Moves the clock to time and brings the app to the foreground, which also starts a sync. */
export async function resumeAt(services, time) {
  services.clock.set(time);
  act(() => emitAppState('active'));
  await flushPromises();
}
