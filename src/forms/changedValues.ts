import type { FieldValues } from 'react-hook-form';

/** Returns the fields of `values` that differ from `baseValues`. Both hold only JSON values. */
export function pickChangedValues<Values extends FieldValues>(
  values: Values,
  baseValues: FieldValues = {},
): Partial<Values> {
  const changedEntries = Object.entries(values).filter(
    ([name, value]) => JSON.stringify(value) !== JSON.stringify(baseValues[name]),
  );
  return Object.fromEntries(changedEntries) as Partial<Values>;
}
