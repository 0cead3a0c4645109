import { ErrorBoundary } from '../../components/errors/ErrorBoundary';
import { useForeground } from '../../context/useForeground';
import { AnnouncementEffects } from './AnnouncementEffects';
import { ContactEffects } from './ContactEffects';
import { DataEffects } from './DataEffects';
import { FocusEffects } from './FocusEffects';
import { ReminderEffects } from './ReminderEffects';
import { SensoryEffects } from './SensoryEffects';
import { SubscriptionEffects } from './SubscriptionEffects';

const EFFECTS = {
  AnnouncementEffects,
  ContactEffects,
  DataEffects,
  FocusEffects,
  ReminderEffects,
  SensoryEffects,
  SubscriptionEffects,
};

function ForegroundRetry({ onRetry }) {
  useForeground(onRetry);
  return null;
}

/**
 * Work that runs whichever page is open, signed in or not. It renders nothing.
 * A component that throws stops alone, and restarts at the next foreground.
 */
export function AppEffects() {
  return Object.entries(EFFECTS).map(([name, Effects]) => (
    <ErrorBoundary key={name} renderFallback={(retry) => <ForegroundRetry onRetry={retry} />}>
      <Effects />
    </ErrorBoundary>
  ));
}
