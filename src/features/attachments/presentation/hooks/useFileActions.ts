import { useMutation } from '@tanstack/react-query';

import type { LocalFile } from '@/services/files';
import { useServices } from '@/services/ServicesContext';
import { askConfirmation } from '@/store/dialog';
import { showToast } from '@/store/toast';

export interface FileActionControls {
  print: () => void;
  share: () => void;
  /** True with no file, and while a system dialog is open: a second call would fail. */
  isDisabled: boolean;
}

export function useFileActions(file: LocalFile | undefined): FileActionControls {
  const { fileActions } = useServices();
  const sharing = useMutation({
    mutationFn: (sharedFile: LocalFile) => fileActions.share(sharedFile),
    onError: () => showToast('We couldn’t share this file. Please try again.', 'danger'),
  });
  const printing = useMutation({
    mutationFn: (printedFile: LocalFile) => fileActions.print(printedFile),
    onError: async (_error, printedFile) => {
      const shouldShare = await askConfirmation({
        title: 'Printing isn’t available',
        message: 'This phone can’t print just now. You can send the file to one that can.',
        confirmLabel: 'Share instead',
      });
      if (shouldShare) sharing.mutate(printedFile);
    },
  });

  return {
    print: () => file && printing.mutate(file),
    share: () => file && sharing.mutate(file),
    isDisabled: !file || printing.isPending || sharing.isPending,
  };
}
