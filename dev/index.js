// The development entry: the same App as the release, with stand-ins handed in.
import { isRunningInExpoGo, registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import App from 'frontend/App';
import { deviceServices } from 'frontend/services/deviceServices';
import { createFakeBilling } from 'frontend/test/fakeBilling';
import { Platform } from 'react-native';
import { enableScreens } from 'react-native-screens';
import { createBrowserServices } from './standIns/browserServices';
import { expoGoNotifications } from './standIns/expoGoNotifications';

const isBrowser = Platform.OS === 'web';

// This is the default on a phone. In a browser it takes inactive tabs out of the focus order.
enableScreens();

/** `npm run dev` serves the API on Expo's host, on the port below Expo's. */
function getApiUrl() {
  const [host, port] = (isBrowser ? window.location.host : Constants.expoConfig.hostUri).split(':');
  return `http://${host}:${Number(port) - 1}`;
}

const services = {
  ...deviceServices,
  ...(isBrowser && createBrowserServices()),
  ...(isRunningInExpoGo() && { notifications: expoGoNotifications }),
  billing: createFakeBilling(),
  http: { baseURL: getApiUrl() },
};

registerRootComponent(() => <App services={services} />);
