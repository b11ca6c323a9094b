import { addDays } from 'date-fns/addDays';
import { z } from 'zod';

import { PostCreationSchema, PostStatusSchema } from '@/api/generated/schemas.gen';
import type { PostCreation, StaffPost } from '@/api/generated/types.gen';
import { buildOptionalTextRule, getMaxLength } from '@/forms/rules';
import { convertToWallClock } from '@/utils/dates';

const { title, body, pushText } = PostCreationSchema.properties;

const DEFAULT_SCHEDULE_TIME = '09:00';

export const CHARACTER_LIMITS = {
  title: getMaxLength(title),
  body: getMaxLength(body),
  pushText: getMaxLength(pushText),
};

export const NO_LIST_MESSAGE = 'Choose at least one list.';

export const postFormSchema = z
  .object({
    title: buildOptionalTextRule(title),
    body: buildOptionalTextRule(body),
    pushText: buildOptionalTextRule(pushText),
    listIds: z.array(z.string()),
    pinned: z.boolean(),
    sendPush: z.boolean(),
    isScheduled: z.boolean(),
    /** The church's wall-clock time. It applies only if `isScheduled`. */
    publishAt: z.string(),
    /** The status that the pressed button saves with. */
    status: z.enum(PostStatusSchema.enum),
  })
  .refine((values) => values.status === 'draft' || values.title !== '', {
    path: ['title'],
    message: 'Give your post a title.',
  })
  .refine((values) => values.status === 'draft' || values.listIds.length > 0, {
    path: ['listIds'],
    message: NO_LIST_MESSAGE,
  });

export type PostFormValues = z.infer<typeof postFormSchema>;

export type PostContent = Pick<
  StaffPost,
  'title' | 'body' | 'listIds' | 'pinned' | 'sendPush' | 'pushText'
>;

export const EMPTY_CONTENT: PostContent = {
  title: '',
  body: '',
  listIds: [],
  pinned: false,
  sendPush: true,
  pushText: null,
};

export function pickContent(source: PostContent): PostContent {
  const { title, body, listIds, pinned, sendPush, pushText } = source;
  return { title, body, listIds, pinned, sendPush, pushText: pushText || null };
}

export function hasSameContent(first: PostContent, second: PostContent): boolean {
  return (
    first.title === second.title &&
    first.body === second.body &&
    first.pinned === second.pinned &&
    first.sendPush === second.sendPush &&
    (first.pushText ?? '') === (second.pushText ?? '') &&
    first.listIds.length === second.listIds.length &&
    first.listIds.every((listId) => second.listIds.includes(listId))
  );
}

export function hasText(content: PostContent): boolean {
  return Boolean(content.title || content.body || content.pushText);
}

/** `post` is null for a new post. A post with no schedule is offered tomorrow morning. */
export function buildFormValues(
  post: StaffPost | null,
  timeZone: string,
  now: Date,
): PostFormValues {
  const scheduledAt = post?.status === 'scheduled' ? post.publishAt : null;
  const [tomorrow] = convertToWallClock(addDays(now, 1), timeZone).split('T');
  return {
    ...pickContent(post ?? EMPTY_CONTENT),
    pushText: post?.pushText ?? '',
    isScheduled: scheduledAt !== null,
    publishAt: scheduledAt
      ? convertToWallClock(scheduledAt, timeZone)
      : `${tomorrow}T${DEFAULT_SCHEDULE_TIME}`,
    status: post?.status ?? 'draft',
  };
}

export function buildPostInput(values: PostFormValues): Omit<PostCreation, 'id'> {
  const { status, publishAt } = values;
  return { ...pickContent(values), status, publishAt: status === 'scheduled' ? publishAt : null };
}
