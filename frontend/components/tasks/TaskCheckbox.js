import { useSingleTap } from '../../hooks/useSingleTap';
import { Checkbox } from '../inputs/Checkbox';

/** A Checkbox on which a double tap counts once, so that it neither unticks its task nor ticks the next one. */
export function TaskCheckbox({ onPress, ...checkboxProps }) {
  return <Checkbox {...useSingleTap(onPress)} {...checkboxProps} />;
}
