import { z } from 'zod';

import { ListCreationSchema } from '@/api/generated/schemas.gen';
import type { ListCreation, ListUpdate, StaffList } from '@/api/generated/types.gen';
import { buildOptionalTextRule, buildRequiredTextRule, getMaxLength } from '@/forms/rules';

const { name, description, joinCode } = ListCreationSchema.properties;
const { minLength: MIN_CODE_LENGTH, maxLength: MAX_CODE_LENGTH } = joinCode.anyOf[0];

export const MAX_NAME_LENGTH = getMaxLength(name);

const fieldsSchema = z.object({
  name: buildRequiredTextRule(name, 'Give the list a name.'),
  description: buildOptionalTextRule(description),
  visibility: z.enum(['public', 'private']),
  joinCode: z.string().trim(),
  subscribeFollowers: z.boolean(),
});

export type ListFormValues = z.infer<typeof fieldsSchema>;

/** The code may be empty only while `list` has none: the server then generates one. */
export function buildListFormSchema(list: StaffList | undefined) {
  function isCodeValid({ visibility, joinCode: { length } }: ListFormValues): boolean {
    if (visibility === 'public' || (length === 0 && !list?.joinCode)) return true;
    return length >= MIN_CODE_LENGTH && length <= MAX_CODE_LENGTH;
  }
  return fieldsSchema.refine(isCodeValid, {
    path: ['joinCode'],
    message: `Use ${MIN_CODE_LENGTH} to ${MAX_CODE_LENGTH} characters.`,
  });
}

export function buildListFormValues(list: StaffList | undefined): ListFormValues {
  return {
    name: list?.name ?? '',
    description: list?.description ?? '',
    visibility: list?.visibility ?? 'public',
    joinCode: list?.joinCode ?? '',
    subscribeFollowers: true,
  };
}

function getTypedCode(values: ListFormValues): string | undefined {
  return values.visibility === 'private' && values.joinCode ? values.joinCode : undefined;
}

export function buildListCreation(id: string, values: ListFormValues): ListCreation {
  return { ...values, id, joinCode: getTypedCode(values) };
}

/** Omits an unchanged visibility or code, which another editor may have changed since. */
export function buildListUpdate(list: StaffList, values: ListFormValues): ListUpdate {
  return {
    name: values.name,
    description: values.description,
    visibility: values.visibility === list.visibility ? undefined : values.visibility,
    joinCode: values.joinCode === list.joinCode ? undefined : getTypedCode(values),
  };
}
