import { router } from 'expo-router';

import type { ReaderPost } from '@/api/generated/types.gen';
import { VStack } from '@/components/ui/Stack';
import { Touchable } from '@/components/ui/Touchable';
import { routes } from '@/navigation/routes';

import { InlinePhoto } from './InlinePhoto';
import { PdfRow } from './PdfRow';
import { getAspectRatio, isPhoto } from '../../domain/attachment';

// A taller or wider photo is cropped here, and shown whole in the viewer.
const MIN_ASPECT_RATIO = 2 / 3;
const MAX_ASPECT_RATIO = 4;

export function PostAttachments({ post }: { post: ReaderPost }) {
  if (post.attachments.length === 0) return null;

  const { churchId } = post;
  const openViewer = (id: string) => router.push(routes.attachment(churchId, post.id, id));
  const pdfs = post.attachments.filter((attachment) => !isPhoto(attachment));
  return (
    <VStack gap="md">
      {pdfs.map((pdf) => (
        <PdfRow key={pdf.id} attachment={pdf} onPress={() => openViewer(pdf.id)} />
      ))}
      {post.attachments.filter(isPhoto).map((photo) => (
        <Touchable
          key={photo.id}
          label={`Photo, ${photo.fileName}`}
          onPress={() => openViewer(photo.id)}
        >
          <InlinePhoto
            churchId={churchId}
            attachment={photo}
            aspectRatio={Math.min(
              Math.max(getAspectRatio(photo), MIN_ASPECT_RATIO),
              MAX_ASPECT_RATIO,
            )}
          />
        </Touchable>
      ))}
    </VStack>
  );
}
