/** @import { components } from './schema' */

export const REPLY_TIMEOUT_MS = 60_000;

const UNAVAILABLE = { outcome: 'unavailable' };

/**
 * Emits message and resolves with its `reply` event, or with `{ outcome: 'refused', code, retryAfterSeconds }`.
 * No connection, a disconnect and a timeout resolve with the outcome 'unavailable'.
 * @param {components['schemas']['CompanionMessageEvent']} message
 */
export function requestReply(socket, { id, text }) {
  // A disconnected client would buffer the event and send it later, without the member asking.
  if (!socket?.connected) return Promise.resolve(UNAVAILABLE);

  return new Promise((resolve) => {
    const handleFailure = () => finishRequest(UNAVAILABLE);
    const handleReply = (reply) => reply.messageId === id && finishRequest(reply);
    const handleAcknowledgement = ({ ok, error, retryAfterSeconds }) =>
      !ok && finishRequest({ outcome: 'refused', code: error.code, retryAfterSeconds });
    const timer = setTimeout(handleFailure, REPLY_TIMEOUT_MS);

    function finishRequest(result) {
      clearTimeout(timer);
      socket.off('reply', handleReply);
      socket.off('disconnect', handleFailure);
      resolve(result);
    }

    socket.on('reply', handleReply);
    socket.on('disconnect', handleFailure);
    socket.emitWithAck('message', { id, text }).then(handleAcknowledgement, handleFailure);
  });
}
