import { ChoiceList } from '../inputs/ChoiceList';
import { BottomSheet } from './BottomSheet';

/** A ChoiceList that closes when an option is chosen. */
export function ChoiceModal({ visible, onClose, title, options, value, onChange }) {
  function chooseOption(optionValue) {
    onClose();
    onChange(optionValue);
  }

  return (
    <BottomSheet visible={visible} onClose={onClose} title={title}>
      <ChoiceList label={title} options={options} value={value} onChange={chooseOption} />
    </BottomSheet>
  );
}
