import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { Easing, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useTheme } from '../../context/ThemeContext';
import { saveItem } from '../../domain/changes';
import { getRestRotation, getSpinRotation, pickOptionIndex } from '../../domain/spinners';
import { useHaptics } from '../../hooks/useHaptics';
import { useRecordWriter } from '../../hooks/useRecordWriter';

const SPIN_TIMING = { duration: 1600, easing: Easing.out(Easing.cubic) };

/**
 * Picks an option, stores it at once, and turns `rotation` to it. The caller remounts when the options change.
 * `resultIndex` is -1 before the first spin and while the wheel turns.
 */
export function useSpin(spinner) {
  const { t } = useTranslation();
  const { reduceMotion } = useTheme();
  const { write } = useRecordWriter();
  const playTap = useHaptics();
  const { options } = spinner;
  const [pickedIndex, setPickedIndex] = useState(() => options.indexOf(spinner.lastResult));
  const [isSpinning, setIsSpinning] = useState(false);
  const restRotation = getRestRotation(Math.max(0, pickedIndex), options.length);
  const rotation = useSharedValue(restRotation);

  function spinWheel() {
    const optionIndex = pickOptionIndex(options.length, Math.random());
    const lastResult = options[optionIndex];
    const finalRotation = getSpinRotation(rotation.get(), optionIndex, options.length);

    function showResult() {
      setIsSpinning(false);
      playTap();
      AccessibilityInfo.announceForAccessibility(t('spinner.announcement', { result: lastResult }));
    }

    setPickedIndex(optionIndex);
    write([saveItem('spinner', { ...spinner, lastResult })]);
    if (reduceMotion) {
      rotation.set(finalRotation);
      showResult();
    } else {
      setIsSpinning(true);
      rotation.set(
        withTiming(finalRotation, SPIN_TIMING, (isFinished) => {
          if (isFinished) scheduleOnRN(showResult);
        }),
      );
    }
  }

  return { rotation, restRotation, resultIndex: isSpinning ? -1 : pickedIndex, isSpinning, spinWheel };
}
