import { type Control, type FieldValues, useFormState } from 'react-hook-form';

import { Notice } from './Notice';

/** The error of a whole form, as `showServerErrors` sets it. It belongs above the save button. */
export function FormError<Values extends FieldValues, Output>(props: {
  control: Control<Values, unknown, Output>;
}) {
  const message = useFormState(props).errors.root?.message;
  return message ? <Notice tone="danger" message={message} /> : null;
}
