import type { PostStatus, StaffPost } from '@/api/generated/types.gen';
import { formatInstant, formatTimeAgo } from '@/utils/dates';

export const STATUS_LABELS: Record<PostStatus, string> = {
  draft: 'Draft',
  scheduled: 'Scheduled',
  published: 'Published',
  withdrawn: 'Withdrawn',
};

/** A released post has been published once. It never pushes again, and cannot be a draft. */
export function isReleased(status: PostStatus): boolean {
  return status === 'published' || status === 'withdrawn';
}

export function formatPostTitle({ title }: { title: string }): string {
  return title.trim() || 'Untitled post';
}

export function formatPostTime(post: StaffPost, timeZone: string, now: Date): string {
  if (post.status === 'scheduled' && post.publishAt) {
    const date = formatInstant(post.publishAt, 'weekdayAndShortDate', timeZone);
    const time = formatInstant(post.publishAt, 'time', timeZone);
    const isPhoneTime = time === formatInstant(post.publishAt, 'time');
    return `${date} at ${time}${isPhoneTime ? '' : ' church time'}`;
  }
  if (post.status === 'published' && post.publishAt) return formatTimeAgo(post.publishAt, now);
  return formatTimeAgo(post.updatedAt, now);
}
