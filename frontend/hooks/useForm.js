import isDeepEqual from 'fast-deep-equal';
import { useState } from 'react';
import { hasErrors } from '../domain/validation';

/**
 * Holds a form's values. validate(values) returns an object of field name to error or null;
 * `errors` stays empty until the first submit, then follows the values.
 */
export function useForm(createInitialValues, validate) {
  const [initialValues] = useState(createInitialValues);
  const [values, setValues] = useState(initialValues);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const errors = validate(values);

  return {
    values,
    errors: hasSubmitted ? errors : {},
    isDirty: !isDeepEqual(values, initialValues),
    setFields: (fields) => setValues((current) => ({ ...current, ...fields })),
    /** Calls onValid(values) when there are no errors, and returns its result. */
    submit(onValid) {
      setHasSubmitted(true);
      return hasErrors(errors) ? false : onValid(values);
    },
  };
}
