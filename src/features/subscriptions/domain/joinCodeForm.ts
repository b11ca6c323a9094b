import { z } from 'zod';

import { JoinInputSchema } from '@/api/generated/schemas.gen';
import { buildRequiredTextRule } from '@/forms/rules';

export const joinCodeSchema = z.object({
  code: buildRequiredTextRule(JoinInputSchema.properties.code, 'Enter the join code.'),
});

export type JoinCodeValues = z.infer<typeof joinCodeSchema>;
