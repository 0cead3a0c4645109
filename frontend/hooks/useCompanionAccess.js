import { useUser } from '../context/RecordsContext';
import { getCompanionAccess } from '../domain/companion';
import { useFeatures } from './useFeatures';

/** Returns the result of getCompanionAccess for the signed-in member. */
export function useCompanionAccess() {
  return getCompanionAccess(useUser(), useFeatures());
}
