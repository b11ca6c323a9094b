import type { ReaderPost } from '@/api/generated/types.gen';

import { InlinePhoto } from './InlinePhoto';
import { PdfSummary } from './PdfRow';
import { isPhoto } from '../../domain/attachment';

const FEED_ASPECT_RATIO = 16 / 10;

/** The first photo and the first PDF of a post, for its feed card. Neither is a control. */
export function PostAttachmentPreview({ post }: { post: ReaderPost }) {
  const photo = post.attachments.find(isPhoto);
  const pdf = post.attachments.find((attachment) => !isPhoto(attachment));
  return (
    <>
      {photo && (
        <InlinePhoto churchId={post.churchId} attachment={photo} aspectRatio={FEED_ASPECT_RATIO} />
      )}
      {pdf && <PdfSummary attachment={pdf} />}
    </>
  );
}
