import Paperclip from 'lucide-react-native/icons/paperclip';

import type { StaffPost } from '@/api/generated/types.gen';
import { MAX_UPLOAD_BYTES } from '@/api/uploads';
import { Field } from '@/components/ui/Field';
import { RowGroup } from '@/components/ui/RowGroup';
import { UploadArea } from '@/components/ui/UploadArea';
import { MAX_ATTACHMENTS_PER_POST } from '@/features/attachments/domain/attachment';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useServices } from '@/services/ServicesContext';
import { askChoice } from '@/store/dialog';
import { showToast } from '@/store/toast';
import { formatFileSize } from '@/utils/fileSize';

import { AttachmentRow } from './AttachmentRow';
import { UploadRow } from './UploadRow';
import type { Uploads } from '../hooks/useUploads';

interface AttachmentsFieldProps {
  post: StaffPost | null;
  uploads: Uploads;
}

export function AttachmentsField({ post, uploads }: AttachmentsFieldProps) {
  const { filePicker } = useServices();
  const isOnline = useIsOnline();
  // A fetch can list a file before its own upload has been answered.
  const attachments = (post?.attachments ?? []).filter(
    ({ id }) => !uploads.items.some((upload) => upload.id === id),
  );
  const fileCount = attachments.length + uploads.items.length;
  const freeSlotCount = MAX_ATTACHMENTS_PER_POST - fileCount;

  async function pickFiles(): Promise<void> {
    const source = await askChoice({
      title: 'What would you like to add?',
      message: 'A PDF newsletter is usually in your files.',
      actions: [
        { label: 'Choose from files', value: 'files' },
        { label: 'Choose from photos', value: 'photos' },
      ],
    });
    if (!source) return;

    const files = await (source === 'photos'
      ? filePicker.pickPhotos(freeSlotCount)
      : filePicker.pickDocuments());
    files.slice(0, freeSlotCount).forEach(uploads.addFile);
    if (files.length > freeSlotCount) {
      showToast(
        `A post can have ${MAX_ATTACHMENTS_PER_POST} files, so some were left out.`,
        'danger',
      );
    }
  }

  return (
    <Field
      label="Attachments"
      isOptional
      counter={{ count: fileCount, limit: MAX_ATTACHMENTS_PER_POST }}
      helper={
        post?.status === 'published'
          ? 'Adding or removing a file changes the post at once, before you save.'
          : undefined
      }
    >
      {fileCount > 0 && (
        <RowGroup>
          {post &&
            attachments.map((attachment) => (
              <AttachmentRow key={attachment.id} post={post} attachment={attachment} />
            ))}
          {uploads.items.map((upload) => (
            <UploadRow
              key={upload.id}
              upload={upload}
              onRetry={uploads.retryUpload}
              onCancel={uploads.cancelUpload}
            />
          ))}
        </RowGroup>
      )}
      {freeSlotCount > 0 && (
        <UploadArea
          label="Add a PDF or photo"
          hint={`PDF, JPEG or PNG, up to ${formatFileSize(MAX_UPLOAD_BYTES)} each`}
          icon={Paperclip}
          isDisabled={!isOnline}
          onPress={() =>
            pickFiles().catch(() => showToast('We couldn’t open that. Please try again.', 'danger'))
          }
        />
      )}
    </Field>
  );
}
