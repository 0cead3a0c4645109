import { revokeSession } from '../api/auth';
import { createApiClient } from '../api/client';
import { createSerialQueue } from '../storage/serialQueue';
import { loadTokensToRevoke, saveTokensToRevoke } from '../storage/sessionStorage';

// With these statuses the server no longer has the session.
const ENDED_SESSION_STATUSES = [401, 410];

/** Keeps the tokens of signed-out sessions until the server has revoked them, which also drops their push tokens. */
export class RevocationQueue {
  #secureStorage;
  #http;
  #enqueueUpdate = createSerialQueue();
  #enqueueFlush = createSerialQueue();

  constructor({ secureStorage, http }) {
    this.#secureStorage = secureStorage;
    this.#http = http;
  }

  add(token) {
    return this.#updateTokens((tokens) => [...new Set([...tokens, token])]);
  }

  /** Revokes every queued token except activeToken. A token whose request fails stays queued. */
  flush(activeToken) {
    return this.#enqueueFlush(async () => {
      for (const token of await loadTokensToRevoke(this.#secureStorage)) {
        if (token !== activeToken && (await this.#revokeToken(token))) {
          await this.#updateTokens((tokens) => tokens.filter((queuedToken) => queuedToken !== token));
        }
      }
    });
  }

  #revokeToken(token) {
    return revokeSession(createApiClient(this.#http, { token })).then(
      () => true,
      (error) => ENDED_SESSION_STATUSES.includes(error.status),
    );
  }

  #updateTokens(computeTokens) {
    return this.#enqueueUpdate(async () =>
      saveTokensToRevoke(this.#secureStorage, computeTokens(await loadTokensToRevoke(this.#secureStorage))),
    );
  }
}
