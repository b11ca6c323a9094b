import { MEGABYTE } from '@/utils/fileSize';
import { buildPickedFile } from '@test/factories/attachments';
import { stubApi } from '@test/stubApi';

import { client } from './generated/client.gen';
import { describeOversizedFile, uploadFile } from './uploads';

test.each([
  [20 * MEGABYTE, null],
  [20 * MEGABYTE + 1, 'This file is 20.1 MB. The limit is 20 MB.'],
])('checks the size of a file of %d bytes', (size, expected) => {
  expect(describeOversizedFile(buildPickedFile({ size }))).toBe(expected);
});

test('hands the file to the HTTP client as a form part, not as JSON', async () => {
  client.setConfig({ baseURL: 'https://api.belfry.example' });
  const api = stubApi({ 'POST /attachments': () => ({}) });
  const append = jest.spyOn(FormData.prototype, 'append');
  const file = buildPickedFile();

  await uploadFile({ method: 'POST', path: '/attachments', file, fields: { postId: 'post-1' } });

  expect(append.mock.calls).toEqual([
    ['postId', 'post-1'],
    ['file', file],
  ]);
  expect(api.getRequests('POST /attachments')[0]?.body).toBeInstanceOf(FormData);
});
