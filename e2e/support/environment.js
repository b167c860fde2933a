const API_PORT = 18080;
const APP_PORT = 18081;

module.exports = {
  API_PORT,
  APP_PORT,
  // Set both to test an `npm run dev` that is already running.
  apiUrl: process.env.E2E_API_URL ?? `http://127.0.0.1:${API_PORT}`,
  appUrl: process.env.E2E_APP_URL ?? `http://127.0.0.1:${APP_PORT}`,
};
