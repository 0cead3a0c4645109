// The default differs from that of `npm run dev`, so that tests never touch a developer's data.
const EXPO_PORT = Number(process.env.EXPO_PORT ?? 8091);

module.exports = {
  EXPO_PORT,
  PREVIEW_URL: `http://localhost:${EXPO_PORT}`,
  API_URL: `http://127.0.0.1:${EXPO_PORT - 1}`,
};
