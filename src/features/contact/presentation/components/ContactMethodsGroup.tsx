import Globe from 'lucide-react-native/icons/globe';
import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';

import type { ChurchProfile } from '@/api/generated/types.gen';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { formatHostName } from '@/features/browser/domain/urls';
import { useUrlOpener } from '@/features/browser/presentation/hooks/useUrlOpener';

import { buildDialUrl, buildEmailUrl } from '../../domain/contactUrls';

export function ContactMethodsGroup({ church }: { church: ChurchProfile }) {
  const { name, phone, email, website } = church;
  const { openLink, openExternally } = useUrlOpener();
  const dialUrl = phone && buildDialUrl(phone);

  if (!phone && !email && !website) {
    return (
      <Notice
        tone="neutral"
        message="The church hasn’t added a phone number or email address yet."
      />
    );
  }
  return (
    <RowGroup heading="Get in touch">
      {phone !== null && (
        <Row
          icon={Phone}
          tone="success"
          title={phone}
          subtitle={dialUrl && 'Call the church'}
          onPress={dialUrl ? () => openExternally(dialUrl) : undefined}
        />
      )}
      {email !== null && (
        <Row
          icon={Mail}
          title={email}
          subtitle="Send an email"
          onPress={() => openExternally(buildEmailUrl(email))}
        />
      )}
      {website !== null && (
        <Row
          icon={Globe}
          tone="link"
          title={formatHostName(website)}
          subtitle="Visit the website"
          onPress={() => openLink(website, name)}
        />
      )}
    </RowGroup>
  );
}
