import { useLocalSearchParams } from 'expo-router';

import { usePostInvalidation } from '@/features/posts/presentation/hooks/usePostInvalidation';
import { StackLayout } from '@/navigation/StackLayout';

import { FixedChurchGuard } from '../components/FixedChurchGuard';

/** The stack of one church: its tabs, posts, attachments and events. */
export function ChurchLayout() {
  const { churchId } = useLocalSearchParams<{ churchId: string }>();
  usePostInvalidation();
  return (
    <FixedChurchGuard churchId={churchId}>
      <StackLayout />
    </FixedChurchGuard>
  );
}
