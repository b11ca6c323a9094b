import { z } from 'zod';

import { ChurchFieldsSchema } from '@/api/generated/schemas.gen';
import type { ChurchFields, ChurchProfile } from '@/api/generated/types.gen';
import {
  buildOptionalTextRule,
  buildRequiredTextRule,
  emailRule,
  INVALID_EMAIL_MESSAGE,
} from '@/forms/rules';

import { formatCoordinates, parseCoordinates } from './coordinates';

const { properties } = ChurchFieldsSchema;
const ADDRESS_FIELDS = ['address', 'suburb', 'town', 'postcode', 'country'] as const;
const INVALID_PIN_MESSAGE =
  'We can’t find a position in this, and short links don’t include one. Enter two numbers, like 53.992, -1.541.';

export const profileFormSchema = z.object({
  name: buildRequiredTextRule(properties.name, 'Enter your church’s name.'),
  serviceTimes: buildOptionalTextRule(properties.serviceTimes),
  timeZone: z.string(),
  phone: buildOptionalTextRule(properties.phone),
  email: z
    .string()
    .trim()
    .refine((text) => !text || emailRule.safeParse(text).success, INVALID_EMAIL_MESSAGE),
  website: buildOptionalTextRule(properties.website),
  address: buildOptionalTextRule(properties.address),
  suburb: buildOptionalTextRule(properties.suburb),
  town: buildRequiredTextRule(properties.town, 'Enter your town or city.'),
  postcode: buildOptionalTextRule(properties.postcode),
  country: z.string(),
  /** Coordinates or a map link. Empty for no pin. */
  pin: z
    .string()
    .trim()
    .refine((text) => !text || parseCoordinates(text), INVALID_PIN_MESSAGE),
});

export type ProfileFormValues = z.infer<typeof profileFormSchema>;

export function buildProfileFormValues(profile: ChurchProfile): ProfileFormValues {
  const { latitude, longitude } = profile;
  return {
    name: profile.name,
    serviceTimes: profile.serviceTimes ?? '',
    timeZone: profile.timeZone,
    phone: profile.phone ?? '',
    email: profile.email ?? '',
    website: profile.website ?? '',
    address: profile.address ?? '',
    suburb: profile.suburb ?? '',
    town: profile.town,
    postcode: profile.postcode ?? '',
    country: profile.country,
    pin: latitude === null || longitude === null ? '' : formatCoordinates({ latitude, longitude }),
  };
}

export function buildChurchFields({ pin, ...values }: ProfileFormValues): ChurchFields {
  return { ...values, ...(parseCoordinates(pin) ?? { latitude: null, longitude: null }) };
}

/** True if the address changed and its pin did not. */
export function isPinUnconfirmed(saved: ProfileFormValues, edited: ProfileFormValues): boolean {
  const hasNewAddress = ADDRESS_FIELDS.some((name) => edited[name] !== saved[name]);
  return hasNewAddress && edited.pin !== '' && edited.pin === saved.pin;
}
