import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';

import { describeError, type ErrorMessages } from '@/api/errorMessages';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  error: unknown;
  title?: string;
  messages?: ErrorMessages;
  isRetrying?: boolean;
  onRetry: () => void;
}

export function ErrorState(props: ErrorStateProps) {
  const { error, title = 'We couldn’t load this', messages, isRetrying, onRetry } = props;
  const message = describeError(error, messages);
  useAnnouncement(`${title}. ${message}`);
  return (
    <EmptyState icon={CloudAlert} tone="neutral" title={title} message={message}>
      <Button label="Try again" icon={RotateCcw} isCompact isBusy={isRetrying} onPress={onRetry} />
    </EmptyState>
  );
}
