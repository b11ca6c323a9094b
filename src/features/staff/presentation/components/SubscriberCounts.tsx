import Lock from 'lucide-react-native/icons/lock';
import Newspaper from 'lucide-react-native/icons/newspaper';

import type { StaffList } from '@/api/generated/types.gen';
import { AppText } from '@/components/ui/AppText';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { VStack } from '@/components/ui/Stack';
import { formatCount, joinParts } from '@/utils/text';

interface SubscriberCountsProps {
  lists: StaffList[];
  followerCount: number;
}

export function SubscriberCounts({ lists, followerCount }: SubscriberCountsProps) {
  return (
    <VStack gap="md">
      <SectionHeading overline={formatCount(followerCount, 'follower')} title="Who you reach" />
      {lists.length === 0 ? (
        <AppText>Add a list in Lists, so that people can choose what they hear about.</AppText>
      ) : (
        <RowGroup>
          {lists.map(({ id, name, visibility, subscriberCount }) => (
            <Row
              key={id}
              icon={visibility === 'private' ? Lock : Newspaper}
              tone={visibility === 'private' ? 'link' : 'accent'}
              title={name}
              subtitle={joinParts(
                [formatCount(subscriberCount, 'subscriber'), visibility === 'private' && 'Private'],
                ' · ',
              )}
            />
          ))}
        </RowGroup>
      )}
    </VStack>
  );
}
