import type { UseQueryResult } from '@tanstack/react-query';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import Download from 'lucide-react-native/icons/download';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { StyleSheet, View } from 'react-native';

import type { PostAttachment } from '@/api/generated/types.gen';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Spinner } from '@/components/ui/Spinner';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useIsOnline } from '@/hooks/useIsOnline';
import { formatFileSize } from '@/utils/fileSize';

import { useReceivedBytes } from '../hooks/useAttachmentFile';

const FAILURE_TITLE = 'The download didn’t finish';

interface DownloadStatusProps {
  attachment: PostAttachment;
  query: UseQueryResult<string>;
}

/** What the viewer shows until the file is on the phone. */
export function DownloadStatus({ attachment, query }: DownloadStatusProps) {
  const isOnline = useIsOnline();
  const receivedBytes = useReceivedBytes(attachment);
  const hasFailed = query.isError && !query.isFetching;
  useAnnouncement(hasFailed && isOnline ? FAILURE_TITLE : undefined);

  if (hasFailed && !isOnline) {
    return (
      <EmptyState
        icon={WifiOff}
        tone="neutral"
        title="This isn’t saved on your phone yet"
        message="It will download by itself when you have signal or wi-fi again."
      />
    );
  }
  if (hasFailed) {
    return (
      <EmptyState
        icon={CloudAlert}
        tone="neutral"
        title={FAILURE_TITLE}
        message="Check your signal or wi-fi, and that your phone has some free space."
      >
        <Button label="Try again" icon={RotateCcw} isCompact onPress={() => query.refetch()} />
      </EmptyState>
    );
  }
  if (receivedBytes === undefined) return <Spinner label="Opening" />;

  return (
    <EmptyState
      icon={Download}
      title="Downloading"
      message={`${formatFileSize(receivedBytes)} of ${formatFileSize(attachment.sizeBytes)}`}
    >
      <View style={styles.progress}>
        <ProgressBar label="Downloading" fraction={receivedBytes / attachment.sizeBytes} />
      </View>
    </EmptyState>
  );
}

const styles = StyleSheet.create({ progress: { width: 240 } });
