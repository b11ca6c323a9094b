import CircleAlert from 'lucide-react-native/icons/circle-alert';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import UploadIcon from 'lucide-react-native/icons/upload';
import X from 'lucide-react-native/icons/x';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { IconTile } from '@/components/ui/IconTile';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { RoundButton } from '@/components/ui/RoundButton';
import { Row } from '@/components/ui/Row';
import { VStack } from '@/components/ui/Stack';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { spacing } from '@/theme/metrics';
import { formatFileSize } from '@/utils/fileSize';

import type { Upload } from '../hooks/useUploads';

interface UploadRowProps {
  upload: Upload;
  onRetry: (upload: Upload) => void;
  onCancel: (upload: Upload) => void;
}

export function UploadRow({ upload, onRetry, onCancel }: UploadRowProps) {
  const { file, error } = upload;
  const fraction = useStore(upload.progress);
  useAnnouncement(error?.message);

  return (
    <VStack>
      <Row
        leading={error ? <IconTile icon={CircleAlert} tone="danger" /> : undefined}
        icon={UploadIcon}
        title={file.name}
        subtitle={error ? 'Not attached' : `Uploading ${formatFileSize(file.size)}…`}
        actions={
          <RoundButton
            label={`Remove ${file.name}`}
            icon={X}
            isFlat
            onPress={() => onCancel(upload)}
          />
        }
      />
      <VStack gap="sm" style={styles.detail}>
        {error ? (
          <AppText variant="label" color="danger" role="alert">
            {error.message}
          </AppText>
        ) : (
          <ProgressBar label={`Uploading ${file.name}`} fraction={fraction} />
        )}
        {error?.canRetry && (
          <Button
            label="Try again"
            spokenLabel={`Try ${file.name} again`}
            icon={RotateCcw}
            variant="tinted"
            isCompact
            onPress={() => onRetry(upload)}
          />
        )}
      </VStack>
    </VStack>
  );
}

const styles = StyleSheet.create({
  detail: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
