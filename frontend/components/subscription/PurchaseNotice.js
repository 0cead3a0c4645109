import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Card } from '../Card';
import { Text } from '../Text';

// The paywall's footer does not scroll, so its text grows less than the page's.
export const FOOTER_MAX_FONT_SCALE = 1.3;

/** Shows and announces what came of a request to the store. */
export function PurchaseNotice({ text, children }) {
  useAnnouncement(text);
  return (
    <Card tone="neutral">
      <Text variant="secondary" align="center" maxFontSizeMultiplier={FOOTER_MAX_FONT_SCALE}>
        {text}
      </Text>
      {children}
    </Card>
  );
}
