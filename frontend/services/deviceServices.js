import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Clipboard from 'expo-clipboard';
import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import * as SecureStore from 'expo-secure-store';
import { io } from 'socket.io-client';
import { billing } from './billing';
import { brightness } from './brightness';
import { dialer } from './dialer';
import { files } from './files';
import { haptics } from './haptics';
import { network } from './network';
import { notifications } from './notifications';
import { printer } from './printer';

const SECURE_STORE_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** The phone's own services. Pages reach them through useServices. */
export const deviceServices = {
  clock: { now: () => new Date() },
  createId: randomUUID,
  getDeviceRegion: () => getLocales()[0].regionCode ?? '',
  storage: AsyncStorage,
  secureStorage: {
    getItem: (key) => SecureStore.getItemAsync(key, SECURE_STORE_OPTIONS),
    setItem: (key, value) => SecureStore.setItemAsync(key, value, SECURE_STORE_OPTIONS),
    removeItem: (key) => SecureStore.deleteItemAsync(key, SECURE_STORE_OPTIONS),
  },
  clipboard: { copyText: Clipboard.setStringAsync },
  createSocket: io,
  billing,
  brightness,
  dialer,
  files,
  haptics,
  network,
  notifications,
  printer,
};
