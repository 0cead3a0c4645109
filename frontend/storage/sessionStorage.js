const SESSION_KEY = 'evenkeel.session';
const TOKENS_TO_REVOKE_KEY = 'evenkeel.tokensToRevoke';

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

export async function loadTokensToRevoke(secureStorage) {
  return JSON.parse((await secureStorage.getItem(TOKENS_TO_REVOKE_KEY)) ?? '[]');
}

export function saveTokensToRevoke(secureStorage, tokens) {
  return tokens.length > 0
    ? secureStorage.setItem(TOKENS_TO_REVOKE_KEY, JSON.stringify(tokens))
    : secureStorage.removeItem(TOKENS_TO_REVOKE_KEY);
}
