import Globe from 'lucide-react-native/icons/globe';

import { SelectField } from '@/components/ui/SelectField';

import { COUNTRY_OPTIONS } from '../../domain/countries';

interface CountryFieldProps {
  /** An ISO 3166 code, or an empty string. */
  value: string;
  onChange: (countryCode: string) => void;
  error?: string;
}

export function CountryField(props: CountryFieldProps) {
  return <SelectField label="Country" icon={Globe} options={COUNTRY_OPTIONS} {...props} />;
}
