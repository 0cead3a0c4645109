const baseConfig = require('./config/baseConfig');

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl?.startsWith('https://')) {
  throw new Error(`EXPO_PUBLIC_API_URL must be the server's https:// address, received ${apiUrl}`);
}

module.exports = baseConfig;
