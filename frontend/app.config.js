const addAppLinks = require('./config/addAppLinks');
const baseConfig = require('./config/baseConfig');

function readHttpsUrl(name, defaultUrl) {
  const url = process.env[name] ?? defaultUrl;
  if (!url?.startsWith('https://'))
    throw new Error(`${name} must be the server's https:// address, received ${url}`);
  return url;
}

const apiUrl = readHttpsUrl('EXPO_PUBLIC_API_URL');
const config = addAppLinks(baseConfig, readHttpsUrl('PUBLIC_URL', apiUrl));

// Android gets its push token from the Firebase project that this file names.
module.exports = {
  ...config,
  android: { ...config.android, googleServicesFile: process.env.GOOGLE_SERVICES_FILE },
};
