import { hasErrorCode } from '@/api/errors';
import { deleteAttachment as requestDeletion } from '@/api/generated/sdk.gen';
import type { PostAttachment } from '@/api/generated/types.gen';
import { uploadFile, type UploadOptions } from '@/api/uploads';
import type { PickedFile } from '@/services/files';

interface AttachmentUpload extends UploadOptions {
  /** Generated on the phone and repeated in a retry, so that the server keeps one copy. */
  id: string;
  postId: string;
  file: PickedFile;
}

export function uploadAttachment(upload: AttachmentUpload): Promise<PostAttachment> {
  const { id, postId, ...request } = upload;
  const fields = { id, postId, fileName: request.file.name };
  return uploadFile({ method: 'POST', path: '/attachments', fields, ...request });
}

/** Also resolves if the server does not have the attachment. */
export async function deleteAttachment(churchId: string, attachmentId: string): Promise<void> {
  try {
    await requestDeletion({ path: { churchId, attachmentId } });
  } catch (error) {
    if (!hasErrorCode(error, 'not_found')) throw error;
  }
}
