import { subDays } from 'date-fns/subDays';
import { saveItem } from 'frontend/domain/changes';
import { createMessageChange } from 'frontend/domain/companion';

const EXCHANGES = [
  {
    dayOffset: 3,
    text: 'The shop was so loud that I left without the milk.',
    replyText: 'The shop was very loud, and you left without the milk.',
  },
  {
    dayOffset: 1,
    text: 'I got through the meeting but my head feels like static now.',
    replyText: 'You got through the meeting, and now your head feels like static.',
  },
];

export function buildConversation({ now }) {
  return EXCHANGES.flatMap(({ dayOffset, text, replyText }) => {
    const message = createMessageChange({ uniqueId: 'demo', text, now: subDays(now, dayOffset) });
    const reply = { id: `${message.id}:reply`, role: 'ally', text: replyText, at: message.data.at };
    return [message, saveItem('companionMessage', reply)];
  });
}
