import { fireEvent, screen } from '@testing-library/react-native';

import type { StaffPost } from '@/api/generated/types.gen';
import { routes } from '@/navigation/routes';
import { buildStaffList, buildStaffSession, CHURCH_ID } from '@test/factories/churches';
import { buildStaffPost } from '@test/factories/staffPosts';
import { pressButton, typeInto } from '@test/interactions';
import { renderApp } from '@test/renderApp';
import { StubError, type StubRequest } from '@test/stubApi';

const BASE_PATH = '/staff/churches/*';

export const LIST_ROUTE = `GET ${BASE_PATH}/posts`;
export const CREATE_ROUTE = `POST ${BASE_PATH}/posts`;
export const UPDATE_ROUTE = `PUT ${BASE_PATH}/posts/*`;
export const DELETE_ROUTE = `DELETE ${BASE_PATH}/posts/*`;
export const LISTS_ROUTE = `GET ${BASE_PATH}/lists`;

type RenderOptions = NonNullable<Parameters<typeof renderApp>[1]> & {
  posts?: StaffPost[];
  queryString?: string;
};

function getPostId({ path }: StubRequest): string {
  return path.slice(path.lastIndexOf('/') + 1);
}

/** Opens the post list. The stubbed server keeps its posts in `postsById`. */
export async function renderPostList(renderOptions: RenderOptions = {}) {
  const { posts = [], queryString = '', handlers, ...options } = renderOptions;
  const postsById = new Map(posts.map((post) => [post.id, post]));
  const listPosts = (status?: string) =>
    [...postsById.values()].filter((post) => !status || post.status === status);

  function storePost(overrides: Partial<StaffPost>): StaffPost {
    const post = buildStaffPost(overrides);
    postsById.set(post.id, post);
    return post;
  }

  const app = await renderApp(routes.staffPosts(CHURCH_ID) + queryString, {
    staffSession: buildStaffSession(),
    handlers: {
      [LIST_ROUTE]: ({ query }) => ({ items: listPosts(query.status), nextCursor: null }),
      [CREATE_ROUTE]: ({ body }) => storePost(body as StaffPost),
      [UPDATE_ROUTE]: (request) =>
        storePost({ ...(request.body as StaffPost), id: getPostId(request) }),
      [DELETE_ROUTE]: (request) => void postsById.delete(getPostId(request)),
      [LISTS_ROUTE]: () => ({
        items: [buildStaffList(), buildStaffList({ id: 'youth', name: 'Youth' })],
      }),
      [`GET ${BASE_PATH}/posts/*`]: (request) =>
        postsById.get(getPostId(request)) ?? new StubError(404, 'not_found'),
      [`GET ${BASE_PATH}/push-audience`]: () => ({ recipientCount: 58 }),
      [`GET ${BASE_PATH}/post-counts`]: () =>
        Object.fromEntries(
          ['draft', 'scheduled', 'published', 'withdrawn'].map((status) => [
            status,
            listPosts(status).length,
          ]),
        ),
      ...handlers,
    },
    ...options,
  });
  const listBodies = (route: string) => app.api.getRequests(route).map(({ body }) => body);
  return { ...app, postsById, listBodies };
}

/** Opens the editor on the first of `options.posts`, or else on a new post. */
export async function renderEditor(options: RenderOptions = {}) {
  const app = await renderPostList(options);
  const [post] = options.posts ?? [];
  await pressButton(post ? `Edit ${post.title}` : 'Write a post');
  await screen.findByLabelText('Title');
  return app;
}

export async function fillNewPost(): Promise<void> {
  await typeInto('Title', 'Carol service');
  fireEvent.press(await screen.findByRole('checkbox', { name: 'General' }));
}
