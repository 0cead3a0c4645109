import { screen } from '@testing-library/react-native';
import { pressControl, renderApp } from '../../test/renderApp';

async function openSupport(options) {
  const services = await renderApp({ isSignedOut: true, ...options });
  services.server.isOffline = true;
  await pressControl('I need support now');
  return services;
}

test('a line can be called while signed out and offline', async () => {
  const { dialer } = await openSupport();

  await pressControl('Call 988 Suicide & Crisis Lifeline, 988');

  expect(dialer.startCall).toHaveBeenCalledWith('988');
});

test('a text line opens with its keyword', async () => {
  const { dialer } = await openSupport();

  await pressControl('Text Crisis Text Line, 741741');

  expect(dialer.composeText).toHaveBeenCalledWith('741741', 'HOME');
});

test('the number can be copied when the dialer does not open', async () => {
  const { dialer, clipboard } = await openSupport();
  dialer.startCall.mockRejectedValue(new Error('no dialer'));

  await pressControl('Call Emergency services, 911');
  await pressControl('Copy');

  expect(clipboard.copyText).toHaveBeenCalledWith('911');
});

test('an identity tag adds its lines before the general ones', async () => {
  await openSupport();

  await pressControl(/Lines for your community/);
  await pressControl('Veteran', 'checkbox');
  await pressControl('Done');

  const [firstLine, secondLine] = screen.getAllByRole('button', { name: /^Call / });
  expect(firstLine).toHaveAccessibleName('Call Veterans Crisis Line, 988');
  expect(secondLine).toHaveAccessibleName('Call Emergency services, 911');
});

test('domestic-violence lines need no tag', async () => {
  await openSupport();

  await pressControl(/If someone is hurting or controlling you/);

  expect(screen.getAllByText(/Domestic Violence/)).not.toHaveLength(0);
});

test('the region can be changed', async () => {
  await openSupport();

  await pressControl('Change region, now United States');
  await pressControl('United Kingdom', 'radio');

  expect(screen.getByText('Samaritans')).toBeOnTheScreen();
});

test('a region without lines shows the international directory', async () => {
  await openSupport({ services: { getDeviceRegion: () => 'BR' } });

  expect(screen.getByText(/call your local emergency number/)).toBeOnTheScreen();
});

test('the communication card opens during onboarding', async () => {
  await renderApp({ user: { onboardingCompleted: false, communicationCard: 'Please give me time.' } });
  await pressControl('Support');

  await pressControl('Show my card');

  expect(screen.getByText('Please give me time.')).toBeOnTheScreen();
});

test('a tag that adds no line in the region says so', async () => {
  await openSupport({ services: { getDeviceRegion: () => 'BR' } });

  await pressControl(/Lines for your community/);
  await pressControl('Veteran', 'checkbox');

  expect(screen.getByText(/^Evenkeel lists no line in your region for: Veteran/)).toBeOnTheScreen();
});
