import Clock from 'lucide-react-native/icons/clock';
import Globe from 'lucide-react-native/icons/globe';
import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import { useMemo } from 'react';
import { type Control, useController, useWatch } from 'react-hook-form';

import { SectionHeading } from '@/components/ui/SectionHeading';
import { SelectField } from '@/components/ui/SelectField';
import { VStack } from '@/components/ui/Stack';
import { EMAIL_INPUT_PROPS, TextField, URL_INPUT_PROPS } from '@/components/ui/TextField';
import { CountryField } from '@/features/churches/presentation/components/CountryField';

import type { ProfileFormValues } from '../../domain/profileForm';
import { buildTimeZoneOptions } from '../../domain/timeZones';

interface SectionProps {
  control: Control<ProfileFormValues>;
}

export function AboutSection({ control }: SectionProps) {
  const country = useWatch({ control, name: 'country' });
  const { field, fieldState } = useController({ control, name: 'timeZone' });
  const options = useMemo(() => buildTimeZoneOptions(country, field.value), [country, field.value]);
  return (
    <VStack gap="lg">
      <SectionHeading title="About your church" />
      <TextField control={control} name="name" label="Church name" autoCapitalize="words" />
      <TextField
        control={control}
        name="serviceTimes"
        label="Service times"
        isOptional
        multiline
        helper="One service on each line, such as Sunday 10:30 am, Holy Communion."
      />
      <SelectField
        label="Time zone"
        icon={Clock}
        options={options}
        value={field.value}
        onChange={field.onChange}
        error={fieldState.error?.message}
        helper="Events follow this clock. If you change it, a 10:00 service stays at 10:00."
      />
    </VStack>
  );
}

export function ContactSection({ control }: SectionProps) {
  return (
    <VStack gap="lg">
      <SectionHeading title="Contact details" />
      <TextField
        control={control}
        name="phone"
        label="Phone"
        isOptional
        icon={Phone}
        inputMode="tel"
      />
      <TextField
        control={control}
        name="email"
        label="Email"
        isOptional
        icon={Mail}
        {...EMAIL_INPUT_PROPS}
      />
      <TextField
        control={control}
        name="website"
        label="Website"
        isOptional
        icon={Globe}
        {...URL_INPUT_PROPS}
      />
    </VStack>
  );
}

export function AddressSection({ control }: SectionProps) {
  const { field, fieldState } = useController({ control, name: 'country' });
  return (
    <VStack gap="lg">
      <SectionHeading title="Address" />
      <TextField
        control={control}
        name="address"
        label="Street"
        isOptional
        autoCapitalize="words"
      />
      <TextField
        control={control}
        name="suburb"
        label="Suburb or village"
        isOptional
        autoCapitalize="words"
      />
      <TextField control={control} name="town" label="Town or city" autoCapitalize="words" />
      <TextField
        control={control}
        name="postcode"
        label="Postcode"
        isOptional
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <CountryField
        value={field.value}
        onChange={field.onChange}
        error={fieldState.error?.message}
      />
    </VStack>
  );
}
