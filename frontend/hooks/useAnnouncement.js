// aria-live has no effect on iOS, nor on a Text on Android, so a change is announced through these hooks.
import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

const pendingMessages = [];

/** Joins the messages of one render, because on iOS an announcement interrupts the previous one. */
function queueAnnouncement(message) {
  pendingMessages.push(message);
  if (pendingMessages.length > 1) return;
  Promise.resolve().then(() =>
    AccessibilityInfo.announceForAccessibility(pendingMessages.splice(0).join('\n')),
  );
}

/** Has a screen reader speak message at mount and whenever it changes, unless it is empty. */
export function useAnnouncement(message) {
  useEffect(() => {
    if (message) queueAnnouncement(message);
  }, [message]);
}

/** Like useAnnouncement, except that the message at mount is not spoken. */
export function useChangeAnnouncement(message) {
  const previousMessage = useRef(message);
  useEffect(() => {
    if (message && message !== previousMessage.current) queueAnnouncement(message);
    previousMessage.current = message;
  }, [message]);
}
