import { useMutation, useQuery } from '@tanstack/react-query';
import FolderDown from 'lucide-react-native/icons/folder-down';
import Trash from 'lucide-react-native/icons/trash';

import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { useServices } from '@/services/ServicesContext';
import { askConfirmation } from '@/store/dialog';
import { showToast } from '@/store/toast';
import { formatFileSize } from '@/utils/fileSize';

import { deleteCachedFiles } from '../../data/fileCache.repository';
import { fileIndexQuery } from '../../data/fileIndex.storage';
import { MAX_CACHE_BYTES, sumEntryBytes } from '../../domain/fileCache';

export function OfflineFilesGroup() {
  const { fileStore } = useServices();
  const { data: usedBytes = 0 } = useQuery({ ...fileIndexQuery, select: sumEntryBytes });
  const clearing = useMutation({
    mutationFn: () => deleteCachedFiles(fileStore, () => true),
    onSuccess: () => showToast('Saved files removed'),
    onError: () => showToast('We couldn’t remove the files. Please try again.', 'danger'),
  });

  async function confirmClearing(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: 'Remove saved files?',
      message: `This frees ${formatFileSize(usedBytes)}. You will need signal or wi-fi to open them again.`,
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) clearing.mutate();
  }

  const usage = `${formatFileSize(usedBytes)} of ${formatFileSize(MAX_CACHE_BYTES)} used`;
  return (
    <RowGroup
      heading="Saved for offline"
      footnote="Files that you open are kept, so you can read them with no signal. When the space is full, those you haven’t opened for longest are removed."
    >
      <Row
        icon={FolderDown}
        tone="info"
        title="Newsletters and photos"
        subtitle={usedBytes > 0 ? usage : 'Nothing saved yet'}
      />
      {usedBytes > 0 && (
        <Row icon={Trash} tone="danger" title="Remove saved files" onPress={confirmClearing} />
      )}
    </RowGroup>
  );
}
