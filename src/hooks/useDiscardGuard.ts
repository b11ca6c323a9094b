import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';

import { askConfirmation } from '@/store/dialog';

export function askToDiscardChanges(): Promise<boolean> {
  return askConfirmation({
    title: 'Discard your changes?',
    message: 'What you have typed here has not been saved.',
    confirmLabel: 'Discard changes',
    cancelLabel: 'Keep editing',
    isDestructive: true,
  });
}

/**
 * Asks before a screen with `hasChanges` closes, by button, gesture or Android's back key.
 * Returns a function to call before navigating away after a save.
 */
export function useDiscardGuard(
  hasChanges: boolean,
  confirmExit: () => Promise<boolean> = askToDiscardChanges,
): () => void {
  const navigation = useNavigation();
  const isExitAllowed = useRef(false);

  usePreventRemove(hasChanges, async ({ data }) => {
    if (isExitAllowed.current || (await confirmExit())) navigation.dispatch(data.action);
  });
  return () => {
    isExitAllowed.current = true;
  };
}
