import { zodResolver } from '@hookform/resolvers/zod';
import { useQuery } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';

import type { PostStatus } from '@/api/generated/types.gen';
import { Notice } from '@/components/ui/Notice';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { ScrollScreen } from '@/components/ui/Screen';
import { VStack } from '@/components/ui/Stack';
import { TextField } from '@/components/ui/TextField';
import { RestoredNotice } from '@/features/staff/presentation/components/RestoredNotice';

import { AttachmentsField } from './AttachmentsField';
import { BodyField } from './BodyField';
import { ConflictSheet } from './ConflictSheet';
import { EditorFooter } from './EditorFooter';
import { PostListsField } from './PostListsField';
import { PostOptions } from './PostOptions';
import { ScheduleField } from './ScheduleField';
import type { OpenedEdit } from '../../data/postEdit.repository';
import { buildStaffPostQuery } from '../../data/staffPost.repository';
import type { PostEdit } from '../../domain/postEdit';
import { CHARACTER_LIMITS, postFormSchema } from '../../domain/postForm';
import { isReleased } from '../../domain/postStatus';
import { useEditorExit } from '../hooks/useEditorExit';
import { usePostSave } from '../hooks/usePostSave';
import { useUploads } from '../hooks/useUploads';

const STATUS_NOTICES: Partial<Record<PostStatus, string>> = {
  published: 'This post is published. Saving updates it for readers, and notifies nobody.',
  withdrawn: 'This post is withdrawn, so readers can’t see it. Republishing notifies nobody.',
};

/** Each field subscribes to its own value, so a keystroke does not re-render this component. */
export function PostEditor({ opened, header }: { opened: OpenedEdit; header: ReactNode }) {
  const form = useForm({ resolver: zodResolver(postFormSchema), defaultValues: opened.values });
  const { control } = form;
  const [edit, setEdit] = useState(opened.edit);
  const updateEdit = (changes: Partial<PostEdit>) => setEdit((last) => ({ ...last, ...changes }));

  const { data: latestPost = edit.basePost } = useQuery({
    ...buildStaffPostQuery(edit),
    enabled: opened.edit.mayExistOnServer,
    refetchOnMount: opened.isRestored,
  });
  const status = latestPost?.status ?? 'draft';
  const statusNotice = STATUS_NOTICES[status];

  const uploads = useUploads(edit, () => updateEdit({ mayExistOnServer: true }));
  const closeEditor = useEditorExit(form, edit, uploads.items.length > 0);
  const save = usePostSave({ form, edit, latestPost, updateEdit, closeEditor });

  return (
    <ScrollScreen
      header={header}
      footer={<EditorFooter control={control} status={status} save={save} uploads={uploads} />}
    >
      <OfflineBanner detail="Keep writing: your text is safe on this phone." />
      {opened.isRestored && <RestoredNotice />}
      {statusNotice && <Notice message={statusNotice} />}
      {/* A change that is made during a save would be lost when the editor closes. */}
      <VStack
        gap="xxl"
        collapsable={false}
        style={{ pointerEvents: save.pendingStatus ? 'none' : 'auto' }}
      >
        <TextField
          control={control}
          name="title"
          label="Title"
          characterLimit={CHARACTER_LIMITS.title}
        />
        <PostListsField control={control} isNewPost={edit.basePost === null} />
        <BodyField control={control} />
        <AttachmentsField post={latestPost} uploads={uploads} />
        <PostOptions control={control} canPush={!isReleased(status)} />
        {!isReleased(status) && <ScheduleField control={control} />}
      </VStack>
      {save.conflictingPost && (
        <ConflictSheet
          theirPost={save.conflictingPost}
          getOwnContent={() => form.getValues()}
          onOverwrite={save.overwritePost}
          onResolved={closeEditor}
          onClose={save.dismissConflict}
        />
      )}
    </ScrollScreen>
  );
}
