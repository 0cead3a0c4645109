import { useState } from 'react';
import { useServices } from '../context/ServicesContext';

/**
 * Opens the phone's dialer, message composer or browser. When that fails, `fallback` is the
 * `{ text, keyword }` to pass to a CopyModal.
 */
export function useDialer() {
  const { dialer } = useServices();
  const [fallback, setFallback] = useState(null);

  return {
    fallback,
    closeFallback: () => setFallback(null),
    startCall: ({ number, displayNumber = number }) =>
      dialer.startCall(number).catch(() => setFallback({ text: displayNumber })),
    composeText: ({ number, displayNumber = number, keyword, body = keyword }) =>
      dialer.composeText(number, body).catch(() => setFallback({ text: displayNumber, keyword })),
    composeEmail: ({ address, body }) =>
      dialer
        .openUrl(`mailto:${encodeURIComponent(address).replace('%40', '@')}?body=${encodeURIComponent(body)}`)
        .catch(() => setFallback({ text: address })),
    openUrl: (url) => dialer.openUrl(url).catch(() => setFallback({ text: url })),
  };
}
