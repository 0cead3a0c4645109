import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Card } from '../Card';
import { Note } from '../Note';

/** Shows and announces what came of a request to the store. */
export function PurchaseNotice({ text, children }) {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
  return (
    <Card tone="neutral">
      <Note text={text} />
      {children}
    </Card>
  );
}
