import { create } from 'zustand';

export interface DialogAction<Id extends string = string> {
  id: Id;
  label: string;
  variant?: 'primary' | 'secondary' | 'danger';
}

export interface DialogOptions<Id extends string = string> {
  title: string;
  message: string;
  actions: DialogAction<Id>[];
  cancelLabel?: string;
}

interface OpenDialog extends DialogOptions {
  close: (actionId: string | null) => void;
}

export const useDialogStore = create<{ dialog: OpenDialog | null }>(() => ({ dialog: null }));

/** Resolves to the id of the chosen action, or to null when the user cancels. */
export function showDialog<Id extends string>(options: DialogOptions<Id>): Promise<Id | null> {
  useDialogStore.getState().dialog?.close(null);
  return new Promise((resolve) => {
    const close = (actionId: string | null) => {
      useDialogStore.setState({ dialog: null });
      resolve(actionId as Id | null);
    };
    useDialogStore.setState({ dialog: { ...options, close } });
  });
}
