import isDeepEqual from 'fast-deep-equal';
import { useState } from 'react';
import { useForm } from './useForm';

/**
 * Like useForm, for storedItem, or for createItem() when there is none. Fields that the member has not
 * edited follow storedItem, so that saving keeps what sync changed while the form was open.
 */
export function useItemForm(storedItem, createItem, validate) {
  const [initialItem] = useState(() => storedItem ?? createItem());
  const item = storedItem ?? initialItem;
  const form = useForm({}, (editedFields) => validate({ ...item, ...editedFields }));
  const values = { ...item, ...form.values };
  return {
    ...form,
    values,
    isDirty: !isDeepEqual(values, item),
    submit: (onValid) => form.submit(() => onValid(values)),
  };
}
