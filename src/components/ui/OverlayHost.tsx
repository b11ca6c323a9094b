import { type PropsWithChildren, useEffect, useId } from 'react';
import { create } from 'zustand';

import { useDialogStore } from '@/store/dialog';
import { useToastStore } from '@/store/toast';

import { Dialog } from './Dialog';
import { VStack } from './Stack';
import { ToastView } from './ToastView';

const useSheetIdsStore = create<string[]>(() => []);

/**
 * Draws the dialog and the toast over `children`. A sheet is a native window above the app's own,
 * so each sheet has a host too, and only the topmost host draws.
 */
export function OverlayHost({ isSheet, children }: PropsWithChildren<{ isSheet?: boolean }>) {
  const hostId = useId();
  const isTopmost = useSheetIdsStore((ids) => ids.at(-1) === (isSheet ? hostId : undefined));
  const dialog = useDialogStore((state) => (isTopmost ? state.dialog : null));
  const toast = useToastStore((state) => (isTopmost ? state.toast : null));

  useEffect(() => {
    if (!isSheet) return;
    useSheetIdsStore.setState((ids) => [...ids, hostId], true);
    return () => useSheetIdsStore.setState((ids) => ids.filter((id) => id !== hostId), true);
  }, [hostId, isSheet]);

  return (
    <VStack fills>
      <VStack fills aria-hidden={dialog !== null} collapsable={false}>
        {children}
      </VStack>
      {dialog && <Dialog dialog={dialog} />}
      {toast && <ToastView toast={toast} />}
    </VStack>
  );
}
