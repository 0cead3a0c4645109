import { CheckInTimes } from '../../components/settings/CheckInTimes';
import { DimensionList } from '../../components/settings/DimensionList';
import { MatrixAxisChoice } from '../../components/settings/MatrixAxisChoice';
import { RecoveryActionEditor } from '../../components/settings/RecoveryActionEditor';
import { ThemeStep } from './ThemeStep';

function RecoveryStep() {
  return (
    <>
      <RecoveryActionEditor zone="Caution" />
      <RecoveryActionEditor zone="Stop" />
    </>
  );
}

/** Each step's text is under `onboarding.<name>`. Its Content saves as the member changes it. */
export const STEPS = [
  { name: 'name', icon: 'hand-wave-outline' },
  { name: 'dimensions', icon: 'heart-pulse', Content: DimensionList },
  { name: 'times', icon: 'clock-outline', Content: CheckInTimes },
  { name: 'axis', icon: 'view-grid-outline', Content: MatrixAxisChoice },
  { name: 'recovery', icon: 'sprout-outline', Content: RecoveryStep },
  { name: 'theme', icon: 'sword', Content: ThemeStep },
];
