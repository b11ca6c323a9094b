import { randomUUID } from 'node:crypto';

import { type APIRequestContext, expect } from '@playwright/test';

import type { PostCreation, SignInResult, StaffPost } from '@/api/generated/types.gen';

import { API_URL } from './environment';

type ListName = 'General' | 'Youth' | 'Choir' | 'Church council';

/** A copy of the development seed's showcase church. "Church council" is its private list. */
export interface TestChurch {
  id: string;
  name: string;
  listIds: Record<ListName, string>;
  joinCode: string;
  ownerEmail: string;
  editorEmail: string;
  password: string;
}

interface CallOptions {
  data?: unknown;
  headers?: Record<string, string>;
}

/** Sets up and inspects the server over HTTP, for the steps that a test is not about. */
export class Backend {
  private readonly sessionsByEmail = new Map<string, SignInResult>();

  constructor(private readonly request: APIRequestContext) {}

  async call<Body = unknown>(method: string, path: string, options?: CallOptions): Promise<Body> {
    const response = await this.request.fetch(API_URL + path, { method, ...options });
    await expect(response).toBeOK();
    return response.status() === 204 ? (undefined as Body) : response.json();
  }

  /** Each test has its own church, so tests run in parallel on one server. */
  createChurch({ name = `Test Chapel ${randomUUID().slice(0, 6)}`, hasContent = false } = {}) {
    return this.call<TestChurch>('POST', '/dev/churches', { data: { name, hasContent } });
  }

  async signIn(church: TestChurch, email = church.ownerEmail): Promise<SignInResult> {
    const data = { email, password: church.password };
    const session =
      this.sessionsByEmail.get(email) ??
      (await this.call<SignInResult>('POST', '/auth/sessions', { data }));
    this.sessionsByEmail.set(email, session);
    return session;
  }

  /** `path` is relative to `/staff/churches/{churchId}`. */
  async callAsOwner<Body = unknown>(
    church: TestChurch,
    method: string,
    path: string,
    data?: unknown,
  ) {
    const headers = { Authorization: `Bearer ${(await this.signIn(church)).token}` };
    return this.call<Body>(method, `/staff/churches/${church.id}${path}`, { data, headers });
  }

  publishPost(church: TestChurch, post: Partial<PostCreation> & { title: string }) {
    const defaults = { listIds: [church.listIds.General], status: 'published' };
    return this.callAsOwner<StaffPost>(church, 'POST', '/posts', { ...defaults, ...post });
  }

  /** Returns the ID of a new device that follows `church`. */
  async createFollower(church: TestChurch, listNames: ListName[], deviceId = randomUUID()) {
    await this.call('PUT', `/devices/${deviceId}`, { data: { platform: 'android' } });
    const lists = listNames.map((name) => ({
      listId: church.listIds[name],
      subscribed: true,
      pushEnabled: true,
    }));
    await this.call('PUT', '/subscriptions', {
      headers: { 'X-Device-Id': deviceId },
      data: { churchId: church.id, notifyEnabled: true, lists },
    });
    return deviceId;
  }

  listEmails(recipient: string) {
    const path = `/dev/emails?recipient=${encodeURIComponent(recipient)}`;
    return this.call<{ subject: string; text: string }[]>('GET', path);
  }
}
