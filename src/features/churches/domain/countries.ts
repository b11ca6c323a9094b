import { getAllCountries } from 'countries-and-timezones';

const OTHER_NAMES_BY_CODE: Record<string, string> = {
  GB: 'UK Great Britain England Scotland Wales Northern Ireland',
  US: 'USA',
  NL: 'Holland',
};

const collator = new Intl.Collator('en');

/** Every country, sorted by name. `value` is its ISO 3166 code. */
export const COUNTRY_OPTIONS = Object.values(getAllCountries())
  .map(({ id, name }) => ({ value: id, label: name, keywords: OTHER_NAMES_BY_CODE[id] }))
  .sort((left, right) => collator.compare(left.label, right.label));

/** Returns `regionCode` if it names a country. A phone's region can also be one like `419`. */
export function findCountryCode(regionCode: string | null): string | undefined {
  return COUNTRY_OPTIONS.find(({ value }) => value === regionCode)?.value;
}
