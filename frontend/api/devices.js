/** @import { components } from './schema' */

/** @param {components['schemas']['DeviceRequest']} device */
export function registerDevice(client, device) {
  return client.put('/devices/current', device);
}

export function unregisterDevice(client) {
  return client.delete('/devices/current');
}
