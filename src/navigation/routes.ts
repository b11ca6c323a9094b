/** The address of every screen in `src/app`. */
export const routes = {
  search: '/search',
  myChurches: '/my-churches',
  settings: '/settings',
  requestChurch: (params: { churchId?: string; churchName?: string } = {}) => ({
    pathname: '/request-church',
    params,
  }),
  browser: (url: string, title: string) => ({ pathname: '/browser', params: { url, title } }),
  churchPreview: (churchId: string) => `/directory/${churchId}`,
  listChoices: (churchId: string) => `/directory/${churchId}/lists`,
  churchHome: (churchId: string) => `/churches/${churchId}`,
  calendar: (churchId: string) => `/churches/${churchId}/calendar`,
  post: (churchId: string, postId: string) => `/churches/${churchId}/posts/${postId}`,
  attachment: (churchId: string, postId: string, attachmentId: string) =>
    `/churches/${churchId}/posts/${postId}/attachments/${attachmentId}`,
  event: (churchId: string, eventId: string, occurrenceStart: string) => ({
    pathname: `/churches/${churchId}/events/${eventId}`,
    params: { start: occurrenceStart },
  }),

  signIn: '/sign-in',
  /** Leads to the dashboard, or to sign-in. */
  staff: '/staff',
  staffAccount: '/staff/account',
  dashboard: (churchId: string) => `/staff/${churchId}`,
  staffPosts: (churchId: string) => `/staff/${churchId}/posts`,
  newPost: (churchId: string) => `/staff/${churchId}/posts/new`,
  editPost: (churchId: string, postId: string) => `/staff/${churchId}/posts/${postId}`,
  staffEvents: (churchId: string) => `/staff/${churchId}/events`,
  newEvent: (churchId: string) => `/staff/${churchId}/events/new`,
  editEvent: (churchId: string, eventId: string) => `/staff/${churchId}/events/${eventId}`,
  staffLists: (churchId: string) => `/staff/${churchId}/lists`,
  staffLinks: (churchId: string) => `/staff/${churchId}/links`,
  churchProfile: (churchId: string) => `/staff/${churchId}/profile`,
  editors: (churchId: string) => `/staff/${churchId}/editors`,
  customApp: (churchId: string) => `/staff/${churchId}/custom-app`,
} as const;
