import { z } from 'zod';

import { LinkCreationSchema } from '@/api/generated/schemas.gen';
import { buildOptionalTextRule, buildRequiredTextRule } from '@/forms/rules';

const { title, url } = LinkCreationSchema.properties;

export const INVALID_URL_MESSAGE =
  'Start with https:// and enter the whole address, like https://example.org.';

export const linkFormSchema = z.object({
  title: buildRequiredTextRule(title, 'Give the link a title.'),
  url: buildOptionalTextRule(url).regex(new RegExp(url.pattern), INVALID_URL_MESSAGE),
});

export type LinkFormValues = z.infer<typeof linkFormSchema>;
