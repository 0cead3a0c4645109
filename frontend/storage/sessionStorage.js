const SESSION_KEY = 'evenkeel.session';

/** Returns `{ token, userId, email, renewedAt, isExpired }`, or null when signed out. */
export async function loadSession(secureStorage) {
  return JSON.parse((await secureStorage.getItem(SESSION_KEY)) ?? 'null');
}

export function saveSession(secureStorage, session) {
  return secureStorage.setItem(SESSION_KEY, JSON.stringify(session));
}

export function removeSession(secureStorage) {
  return secureStorage.removeItem(SESSION_KEY);
}
