import type { ErrorMessages } from '@/api/errorMessages';

export const FOLLOW_ERROR_MESSAGES: ErrorMessages = {
  too_many_follows: 'You can’t follow any more churches. Unfollow one, then try again.',
  join_code_required: 'One of these lists now needs a join code. Check your lists, then try again.',
};
