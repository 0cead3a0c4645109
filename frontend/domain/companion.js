import { createDatedId, saveItem } from './changes';
import { matchesCrisisPhrase } from './crisisPhrases';
import { toDateString } from './dates';
import { sortByField } from './sorting';
import { getLimits, validateText } from './validation';

/**
 * Returns 'ready', or why the member cannot write: 'unavailable', 'locked', 'readOnly' or 'optedOut'.
 * @param features undefined until the server has answered once; the server then decides for each message
 */
export function getCompanionAccess({ subscription, companionOptIn }, features) {
  if (features?.companion === false) return 'unavailable';
  if (subscription === 'free') return 'locked';
  if (subscription === 'expired') return 'readOnly';
  return companionOptIn ? 'ready' : 'optedOut';
}

/** Returns `{ action, error }`; action is 'support', 'ignore', 'refuse' or 'send'. Crisis text precedes every other check. */
export function classifyMessage(text, access) {
  if (matchesCrisisPhrase(text)) return { action: 'support' };
  if (text.trim() === '') return { action: 'ignore' };
  const error =
    access === 'ready'
      ? validateText(text, getLimits('companionMessage').text)
      : { key: `companion.access.${access}` };
  return error ? { action: 'refuse', error } : { action: 'send' };
}

export function createMessageChange({ uniqueId, text, now }) {
  const id = createDatedId(toDateString(now), uniqueId);
  return saveItem('companionMessage', { id, role: 'user', text: text.trim(), at: now.toISOString() });
}

/** Returns the member's messages, oldest first, each as `{ message, reply, date }`. A late reply stays with its message. */
export function listExchanges(items) {
  const itemsById = new Map(items.map((item) => [item.id, item]));
  const messages = items.filter(({ role }) => role === 'user');
  return sortByField(messages, 'at').map((message) => ({
    message,
    reply: itemsById.get(`${message.id}:reply`),
    date: toDateString(new Date(message.at)),
  }));
}
