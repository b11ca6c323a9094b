import { useEffect } from 'react';
import { type Control, useController } from 'react-hook-form';

import { Field } from '@/components/ui/Field';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Skeleton } from '@/components/ui/Skeleton';
import { TargetListsField } from '@/features/lists/presentation/components/TargetListsField';
import { useStaffListsQuery } from '@/features/lists/presentation/hooks/useStaffListsQuery';
import { useStaffChurch } from '@/features/staff/presentation/hooks/useStaffChurch';
import { useIsOnline } from '@/hooks/useIsOnline';

import type { PostFormValues } from '../../domain/postForm';

const LABEL = 'Who is it for?';

interface PostListsFieldProps {
  control: Control<PostFormValues>;
  isNewPost: boolean;
}

export function PostListsField({ control, isNewPost }: PostListsFieldProps) {
  const isOnline = useIsOnline();
  const listsQuery = useStaffListsQuery(useStaffChurch().id);
  const lists = listsQuery.data;
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control, name: 'listIds' });

  // A church with one list has no choice to make.
  const onlyListId = isNewPost && lists?.length === 1 ? lists[0]?.id : undefined;
  useEffect(() => {
    if (onlyListId) onChange([onlyListId]);
  }, [onlyListId, onChange]);

  if (!lists && !isOnline) {
    return <Field label={LABEL} helper="Your lists will appear when you’re back online." />;
  }
  if (!lists) {
    return (
      <Field label={LABEL} error={error?.message}>
        <QueryFallback query={listsQuery} skeleton={<Skeleton cardCount={1} />} />
      </Field>
    );
  }
  return (
    <TargetListsField
      label={LABEL}
      helper={
        lists.length > 0
          ? 'Choose one or more lists.'
          : 'Your church has no lists. Save a draft, then add one under Lists.'
      }
      lists={lists}
      value={value}
      error={error?.message}
      onChange={onChange}
    />
  );
}
