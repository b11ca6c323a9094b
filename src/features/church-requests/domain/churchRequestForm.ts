import { z } from 'zod';

import { ChurchRequestInputSchema } from '@/api/generated/schemas.gen';
import { buildOptionalTextRule, buildRequiredTextRule, emailRule } from '@/forms/rules';

const { properties } = ChurchRequestInputSchema;

export const churchRequestSchema = z.object({
  churchName: buildRequiredTextRule(properties.churchName, 'Enter the church’s name.'),
  town: buildRequiredTextRule(properties.town, 'Enter the town or city.'),
  country: z.string().min(1, 'Choose the country.'),
  contactName: buildOptionalTextRule(properties.contactName),
  email: emailRule,
  message: buildOptionalTextRule(properties.message),
});

export type ChurchRequestValues = z.infer<typeof churchRequestSchema>;
