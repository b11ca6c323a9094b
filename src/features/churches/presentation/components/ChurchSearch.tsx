import { router } from 'expo-router';
import Church from 'lucide-react-native/icons/church';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactElement, type ReactNode, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { CardList } from '@/components/ui/CardList';
import { EmptyState } from '@/components/ui/EmptyState';
import { SectionHeader } from '@/components/ui/Headers';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Screen } from '@/components/ui/Screen';
import { SearchBox } from '@/components/ui/SearchBox';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useIsOnline } from '@/hooks/useIsOnline';
import { routes } from '@/navigation/routes';
import { spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeProvider';
import { formatCount } from '@/utils/text';

import { ChurchResultCard } from './ChurchResultCard';
import {
  MAX_SEARCH_LENGTH,
  MIN_SEARCH_LENGTH,
  useChurchSearchQuery,
} from '../hooks/useChurchSearchQuery';

const REQUEST_LABEL = 'Can’t find your church?';

interface ChurchSearchProps {
  overline: string;
  hasBackButton?: boolean;
  actions?: ReactNode;
  /** Shown until the text is long enough to search for. */
  introduction: ReactElement;
}

export function ChurchSearch({ introduction, ...headerProps }: ChurchSearchProps) {
  const { isLargeText } = useTheme();
  const isOnline = useIsOnline();
  const [text, setText] = useState('');
  const query = useChurchSearchQuery(text);
  const hasSearchText = text.trim().length >= MIN_SEARCH_LENGTH;
  const churches = hasSearchText ? query.data : undefined;
  useAnnouncement(churches && `${formatCount(churches.length, 'church', 'churches')} found`);

  function renderEmptyState(): ReactElement {
    if (!hasSearchText) return introduction;
    if (!churches) return <QueryFallback query={query} />;
    return (
      <EmptyState
        icon={SearchX}
        title="No churches found"
        message="Check the spelling, or try just the town or postcode."
      >
        <Button
          label={REQUEST_LABEL}
          isCompact
          onPress={() => router.push(routes.requestChurch({ churchName: text.trim() }))}
        />
      </EmptyState>
    );
  }

  const header = (
    <SectionHeader icon={Church} title="Find your church" {...headerProps}>
      <SearchBox
        label="Search for a church"
        placeholder={isLargeText ? 'Name or town' : 'Name, town or postcode'}
        value={text}
        maxLength={MAX_SEARCH_LENGTH}
        readOnly={!isOnline}
        isBusy={query.isFetching}
        onChangeText={setText}
      />
      <OfflineBanner detail="Search needs a connection." />
    </SectionHeader>
  );
  const requestButton = (
    <Button
      label={REQUEST_LABEL}
      variant="tinted"
      onPress={() => router.push(routes.requestChurch())}
    />
  );

  return (
    <Screen header={header}>
      <CardList
        data={churches ?? []}
        keyExtractor={(church) => church.id}
        renderItem={({ item }) => <ChurchResultCard church={item} />}
        ListEmptyComponent={renderEmptyState()}
        ListFooterComponent={churches?.length ? requestButton : null}
        ListFooterComponentStyle={{ paddingTop: spacing.xl }}
      />
    </Screen>
  );
}
