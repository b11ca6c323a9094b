import { z } from 'zod';

import { CustomAppRequestInputSchema } from '@/api/generated/schemas.gen';
import { buildOptionalTextRule, buildRequiredTextRule, getMaxLength } from '@/forms/rules';

const { appName, message } = CustomAppRequestInputSchema.properties;

export const MAX_APP_NAME_LENGTH = getMaxLength(appName);

export const customAppFormSchema = z.object({
  appName: buildRequiredTextRule(appName, 'Enter a name for your app.'),
  message: buildOptionalTextRule(message),
});

/** Returns the church's name if it fits, and otherwise nothing: a cut name would read badly. */
export function suggestAppName(churchName: string): string {
  return churchName.length <= MAX_APP_NAME_LENGTH ? churchName : '';
}
