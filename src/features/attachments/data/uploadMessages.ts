import type { ErrorMessages } from '@/api/errorMessages';
import { UPLOAD_ERROR_MESSAGES } from '@/api/uploads';

import { MAX_ATTACHMENTS_PER_POST } from '../domain/attachment';

export const ATTACHMENT_ERROR_MESSAGES: ErrorMessages = {
  ...UPLOAD_ERROR_MESSAGES,
  unsupported_file_type: 'This kind of file can’t be added. Please choose a PDF, JPEG or PNG.',
  office_document: 'This is a Word or other Office document. Save it as a PDF, then add that.',
  password_protected: 'This PDF needs a password. Save a copy without one, then add that.',
  empty_file: 'This file is empty. Save a fresh copy, then add that.',
  too_many_attachments: `A post can have up to ${MAX_ATTACHMENTS_PER_POST} files. Remove one to add another.`,
};
