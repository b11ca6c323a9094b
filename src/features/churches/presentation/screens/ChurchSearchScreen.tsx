import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import Church from 'lucide-react-native/icons/church';
import SearchX from 'lucide-react-native/icons/search-x';
import Settings from 'lucide-react-native/icons/settings';
import { useState } from 'react';

import { CardList } from '@/components/ui/CardList';
import { EmptyState } from '@/components/ui/EmptyState';
import { SectionHeader } from '@/components/ui/Headers';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { RoundButton } from '@/components/ui/RoundButton';
import { Screen } from '@/components/ui/Screen';
import { SearchBox } from '@/components/ui/SearchBox';
import { useIsOnline } from '@/hooks/useIsOnline';
import { routes } from '@/navigation/routes';

import { ChurchResultCard } from '../components/ChurchResultCard';
import {
  MAX_SEARCH_LENGTH,
  MIN_SEARCH_LENGTH,
  useChurchSearchQuery,
} from '../hooks/useChurchSearchQuery';

export function ChurchSearchScreen({ isFirstLaunch }: { isFirstLaunch?: boolean }) {
  const isOnline = useIsOnline();
  const [text, setText] = useState('');
  const query = useChurchSearchQuery(text);
  const hasSearchText = text.trim().length >= MIN_SEARCH_LENGTH;

  function renderEmptyState() {
    if (!hasSearchText) {
      return (
        <EmptyState
          icon={Church}
          title="Your church, in your pocket"
          message="Follow your church for its news, newsletters and calendar. It’s free, and you don’t need an account."
        />
      );
    }
    if (!query.data) return <QueryFallback query={query} />;
    return (
      <EmptyState
        icon={SearchX}
        title="No churches found"
        message="Check the spelling, or try just the town or postcode."
      />
    );
  }

  const header = (
    <SectionHeader
      icon={Bell}
      overline={isFirstLaunch ? 'Welcome to Belfry' : 'Directory'}
      title="Find your church"
      hasBackButton={!isFirstLaunch}
      actions={
        isFirstLaunch && (
          <RoundButton
            label="Settings"
            icon={Settings}
            onPress={() => router.push(routes.settings)}
          />
        )
      }
    >
      <SearchBox
        label="Search for a church"
        placeholder="Name, town or postcode"
        value={text}
        maxLength={MAX_SEARCH_LENGTH}
        readOnly={!isOnline}
        isBusy={query.isFetching}
        onChangeText={setText}
      />
      <OfflineBanner detail="Search needs a connection." />
    </SectionHeader>
  );

  return (
    <Screen header={header}>
      <CardList
        data={hasSearchText ? query.data : []}
        keyExtractor={(church) => church.id}
        renderItem={({ item }) => <ChurchResultCard church={item} />}
        ListEmptyComponent={renderEmptyState()}
      />
    </Screen>
  );
}
