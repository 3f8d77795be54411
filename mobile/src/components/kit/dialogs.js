import { create } from 'zustand';

export const useDialogStore = create(() => ({ dialog: null }));

let nextId = 1;

function open(options, dismissed) {
  useDialogStore.getState().dialog?.dismiss();
  return new Promise((resolve) => {
    function answer(value) {
      useDialogStore.setState({ dialog: null });
      resolve(value);
    }
    useDialogStore.setState({ dialog: { ...options, id: nextId++, answer, dismiss: () => answer(dismissed) } });
  });
}

/** Resolves to true or false. */
export const confirm = (options) => open(options, false);

/** Resolves to the reason typed, or null when cancelled. */
export const askReason = (options) => open({ label: 'Reason', ...options, needsReason: true }, null);

/** Resolves to the value of the choice made, or null when cancelled. */
export const choose = (options) => open(options, null);
