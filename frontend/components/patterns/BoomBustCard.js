import { BoomBustProgress } from './BoomBustProgress';
import { BoomBustWarning } from './BoomBustWarning';

/** Boom-bust on Today: the warning, or the number of days that it still needs. */
export function BoomBustCard() {
  return (
    <>
      <BoomBustWarning />
      <BoomBustProgress />
    </>
  );
}
