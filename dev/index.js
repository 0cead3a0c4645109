// The development entry: the same App as the release, with stand-ins handed in.
import { isRunningInExpoGo, registerRootComponent } from 'expo';
import App from 'frontend/App';
import { deviceServices } from 'frontend/services/deviceServices';
import { createFakeBilling } from 'frontend/test/fakeBilling';
import { NativeModules, Platform } from 'react-native';
import { enableScreens } from 'react-native-screens';
import { createBrowserServices } from './standIns/browserServices';
import { expoGoNotifications } from './standIns/expoGoNotifications';

const isBrowser = Platform.OS === 'web';

// This is the default on a phone. In a browser it takes inactive tabs out of the focus order.
enableScreens();

/** `npm run dev` serves the API on Expo's host, on the port below Expo's. */
function getApiUrl() {
  // The bundle's address is known in Expo Go and in a debug build, whose embedded config has no hostUri.
  const expoUrl = isBrowser ? window.location.href : NativeModules.SourceCode.getConstants().scriptURL;
  const { hostname, port } = new URL(expoUrl);
  return `http://${hostname}:${Number(port) - 1}`;
}

const services = {
  ...deviceServices,
  ...(isBrowser && createBrowserServices()),
  ...(isRunningInExpoGo() && { notifications: expoGoNotifications }),
  billing: createFakeBilling(),
  http: { baseURL: getApiUrl() },
};

registerRootComponent(() => <App services={services} />);
