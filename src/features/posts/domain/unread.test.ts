import { buildFollow, buildPost } from '@test/factories/churches';

import { isPostUnread } from './unread';

const follow = buildFollow({ followedAt: '2027-01-11T12:00:00Z' });

test.each([
  ['2027-01-05T12:00:00Z', true],
  ['2027-01-03T12:00:00Z', false],
])('for a follow on 11 January, a post of %s has unread=%s', (publishAt, expected) => {
  expect(isPostUnread(buildPost({ publishAt }), follow, {})).toBe(expected);
});

test('a post with a read mark is not unread', () => {
  const post = buildPost();

  expect(isPostUnread(post, follow, { [post.id]: '2027-01-11T13:00:00Z' })).toBe(false);
});
