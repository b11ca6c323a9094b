import { useLocalSearchParams } from 'expo-router';

import { DetailHeader } from '@/components/ui/Headers';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { ScrollScreen } from '@/components/ui/Screen';
import { useChurchQuery } from '@/features/churches/presentation/hooks/useChurchQuery';

import { ListChoicesForm } from '../components/ListChoicesForm';

export function ListChoicesScreen() {
  const { churchId } = useLocalSearchParams<{ churchId: string }>();
  const query = useChurchQuery(churchId);
  const header = <DetailHeader title="Choose your lists" />;

  if (query.data) return <ListChoicesForm church={query.data} header={header} />;
  return (
    <ScrollScreen header={header}>
      <QueryFallback query={query} />
    </ScrollScreen>
  );
}
