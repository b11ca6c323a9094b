import { StatusBar } from 'expo-status-bar';
import FileWarning from 'lucide-react-native/icons/file-exclamation-point';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { type PropsWithChildren, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { PostAttachment } from '@/api/generated/types.gen';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { DetailHeader } from '@/components/ui/Headers';
import { Screen } from '@/components/ui/Screen';
import { useContentStyle } from '@/components/ui/useContentStyle';
import { useReadingOrientation } from '@/hooks/useReadingOrientation';
import { createStyles } from '@/theme/createStyles';

import { DownloadStatus } from './DownloadStatus';
import { PdfContent } from './PdfContent';
import { PhotoView } from './PhotoView';
import { FileActionButtons, FullScreenButton, LandscapeControls } from './ViewerControls';
import { isPhoto } from '../../domain/attachment';
import { useFileQuery } from '../hooks/useAttachmentFile';
import { useFileActions } from '../hooks/useFileActions';

function CenteredMessage({ children }: PropsWithChildren) {
  const styles = useStyles();
  const contentStyle = useContentStyle();
  return <ScrollView contentContainerStyle={[contentStyle, styles.message]}>{children}</ScrollView>;
}

function DisplayFailure({ onRetry, onShare }: { onRetry: () => void; onShare: () => void }) {
  return (
    <CenteredMessage>
      <EmptyState
        icon={FileWarning}
        tone="neutral"
        title="We couldn’t show this file"
        message="Try again, or open it in another app on your phone."
      >
        <Button label="Try again" icon={RotateCcw} isCompact onPress={onRetry} />
        <Button label="Open in another app" variant="secondary" isCompact onPress={onShare} />
      </EmptyState>
    </CenteredMessage>
  );
}

interface AttachmentViewerProps {
  churchId: string;
  attachment: PostAttachment;
}

export function AttachmentViewer({ churchId, attachment }: AttachmentViewerProps) {
  const styles = useStyles();
  const { left, right } = useSafeAreaInsets();
  const { isLandscape, toggleLandscape } = useReadingOrientation();
  const query = useFileQuery({ churchId, attachment, variant: 'original' });
  const uri = query.data;
  const actions = useFileActions(uri ? { uri, mimeType: attachment.mimeType } : undefined);
  const [hasDisplayFailed, setHasDisplayFailed] = useState(false);
  const Content = isPhoto(attachment) ? PhotoView : PdfContent;
  const isDisplayed = uri !== undefined && !hasDisplayFailed;

  const header = !isLandscape && (
    <DetailHeader
      title={attachment.fileName}
      isClose
      actions={<FileActionButtons actions={actions} />}
    />
  );
  return (
    <Screen header={header}>
      {isLandscape && <StatusBar hidden />}
      <View
        style={[
          styles.stage,
          isDisplayed && styles.backdrop,
          { paddingLeft: left, paddingRight: right },
        ]}
      >
        {uri === undefined && (
          <CenteredMessage>
            <DownloadStatus attachment={attachment} query={query} />
          </CenteredMessage>
        )}
        {hasDisplayFailed && (
          <DisplayFailure onRetry={() => setHasDisplayFailed(false)} onShare={actions.share} />
        )}
        {isDisplayed && (
          <Content attachment={attachment} uri={uri} onError={() => setHasDisplayFailed(true)} />
        )}
      </View>
      {isLandscape && <LandscapeControls actions={actions} onExitFullScreen={toggleLandscape} />}
      {!isLandscape && isDisplayed && <FullScreenButton onPress={toggleLandscape} />}
    </Screen>
  );
}

const useStyles = createStyles(({ colors }) => ({
  stage: { flex: 1 },
  backdrop: { backgroundColor: colors.surfaceMuted },
  message: { flexGrow: 1, justifyContent: 'center' },
}));
