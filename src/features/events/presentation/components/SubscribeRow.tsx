import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import Share2 from 'lucide-react-native/icons/share-2';
import { useState } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { useServices } from '@/services/ServicesContext';

import { buildFeedUrl, buildSubscriptionUrl } from '../../data/calendarFeed';

export function SubscribeRow({ churchId }: { churchId: string }) {
  const { externalApps } = useServices();
  const [isAddressShown, setIsAddressShown] = useState(false);
  const feedUrl = buildFeedUrl(churchId);

  function subscribe(): void {
    // Most Android phones have no app that handles `webcal:`.
    externalApps.openUrl(buildSubscriptionUrl(churchId)).catch(() => setIsAddressShown(true));
  }

  return (
    <>
      <RowGroup>
        <Row
          icon={CalendarSync}
          tone="link"
          title="Subscribe in my calendar"
          subtitle="Keeps all the church’s public events up to date in your own calendar"
          onPress={subscribe}
        />
      </RowGroup>
      {isAddressShown && (
        <Sheet
          title="Subscribe by address"
          onClose={() => setIsAddressShown(false)}
          footer={
            <Button
              label="Share the address"
              icon={Share2}
              onPress={() => externalApps.shareText(feedUrl)}
            />
          }
        >
          <AppText>
            This phone’s calendar can’t subscribe by itself. Send this address to yourself, open
            your calendar’s website, and choose to add a calendar “from URL” or “from web”.
          </AppText>
          <Card>
            <AppText variant="label" selectable>
              {feedUrl}
            </AppText>
          </Card>
        </Sheet>
      )}
    </>
  );
}
