import { ContactEffects } from './ContactEffects';
import { DataEffects } from './DataEffects';
import { FocusEffects } from './FocusEffects';
import { ReminderEffects } from './ReminderEffects';
import { SensoryEffects } from './SensoryEffects';
import { SubscriptionEffects } from './SubscriptionEffects';

/** Work that runs whichever page is open, signed in or not. It renders nothing. */
export function AppEffects() {
  return (
    <>
      <ContactEffects />
      <DataEffects />
      <FocusEffects />
      <ReminderEffects />
      <SensoryEffects />
      <SubscriptionEffects />
    </>
  );
}
