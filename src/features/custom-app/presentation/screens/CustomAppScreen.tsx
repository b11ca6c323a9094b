import { DetailHeader } from '@/components/ui/Headers';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { ScrollScreen } from '@/components/ui/Screen';
import { useStaffChurch } from '@/features/staff/presentation/hooks/useStaffChurch';

import { AppPreviewCard } from '../components/AppPreviewCard';
import { CustomAppForm } from '../components/CustomAppForm';
import { RequestStatusNotice } from '../components/RequestStatusNotice';
import { useCustomAppQuery } from '../hooks/useCustomAppQuery';

export function CustomAppScreen() {
  const query = useCustomAppQuery(useStaffChurch().id);
  const header = <DetailHeader title="Your own app" />;
  if (!query.data) {
    return (
      <ScrollScreen header={header}>
        <QueryFallback query={query} />
      </ScrollScreen>
    );
  }

  const { request } = query.data;
  if (!request || request.status === 'rejected') {
    return <CustomAppForm header={header} rejectedRequest={request} />;
  }
  return (
    <ScrollScreen header={header}>
      <RequestStatusNotice request={request} />
      <AppPreviewCard appName={request.appName} />
      {request.message !== null && (
        <RowGroup>
          <Row title="Your message" subtitle={request.message} />
        </RowGroup>
      )}
    </ScrollScreen>
  );
}
