import { useMutation } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { useState } from 'react';

import { describeError } from '@/api/errorMessages';
import { UPLOAD_ERROR_MESSAGES } from '@/api/uploads';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Sheet } from '@/components/ui/Sheet';
import type { PickedFile } from '@/services/files';
import { showToast } from '@/store/toast';
import { createStyles } from '@/theme/createStyles';
import { radii } from '@/theme/metrics';

import { uploadLogo } from '../../data/profile.repository';

const PICTURE_HEIGHT = 180;

interface LogoUploadSheetProps {
  churchId: string;
  file: PickedFile;
  onClose: () => void;
}

/** Shows the chosen picture before it replaces the logo. Closing it cancels the upload. */
export function LogoUploadSheet({ churchId, file, onClose }: LogoUploadSheetProps) {
  const styles = useStyles();
  const [abortController] = useState(() => new AbortController());
  const [progress, setProgress] = useState(0);
  const upload = useMutation({
    mutationFn: () =>
      uploadLogo(churchId, file, { onProgress: setProgress, signal: abortController.signal }),
    onMutate: () => setProgress(0),
    onSuccess: () => {
      onClose();
      showToast('Logo saved');
    },
  });

  function cancelUpload(): void {
    abortController.abort();
    onClose();
  }

  return (
    <Sheet
      title="New logo"
      onClose={cancelUpload}
      footer={
        <>
          {upload.isPending && <ProgressBar label="Sending the logo" fraction={progress} />}
          {upload.error && (
            <Notice tone="danger" message={describeError(upload.error, UPLOAD_ERROR_MESSAGES)} />
          )}
          <Button label="Use this logo" isBusy={upload.isPending} onPress={upload.mutate} />
        </>
      }
    >
      <Image
        accessibilityLabel="The picture you chose"
        accessibilityIgnoresInvertColors
        source={file.uri}
        contentFit="contain"
        style={styles.picture}
      />
      <AppText>Everyone will see this at the top of your church’s page.</AppText>
    </Sheet>
  );
}

const useStyles = createStyles(({ colors }) => ({
  picture: { height: PICTURE_HEIGHT, borderRadius: radii.tile, backgroundColor: colors.divider },
}));
