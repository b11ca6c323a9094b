import { create } from 'zustand';

interface DialogAction<Value> {
  label: string;
  value: Value;
  variant?: 'primary' | 'secondary' | 'destructive';
}

interface DialogOptions<Value> {
  title: string;
  message: string;
  actions: DialogAction<Value>[];
  cancelLabel?: string;
}

export interface OpenDialog extends DialogOptions<unknown> {
  /** `actionIndex` is null for a cancellation. */
  close: (actionIndex: number | null) => void;
}

export const useDialogStore = create<{ dialog: OpenDialog | null }>(() => ({ dialog: null }));

/** Resolves to the `value` of the chosen action, or to null if the dialog is cancelled. */
export function askChoice<const Value>(options: DialogOptions<Value>): Promise<Value | null> {
  useDialogStore.getState().dialog?.close(null);
  return new Promise((resolve) => {
    function close(actionIndex: number | null): void {
      useDialogStore.setState({ dialog: null });
      resolve(actionIndex === null ? null : (options.actions[actionIndex]?.value ?? null));
    }
    useDialogStore.setState({ dialog: { ...options, close } });
  });
}

interface ConfirmationOptions extends Omit<DialogOptions<unknown>, 'actions'> {
  confirmLabel: string;
  isDestructive?: boolean;
}

export async function askConfirmation(options: ConfirmationOptions): Promise<boolean> {
  const { confirmLabel: label, isDestructive, ...dialog } = options;
  const variant = isDestructive ? 'destructive' : 'primary';
  return (await askChoice({ ...dialog, actions: [{ label, value: true, variant }] })) ?? false;
}
