import { onAbort } from '@core/ports/abort';
import { atom, useSetAtom } from 'jotai';
import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';

interface OpenSheet {
  id: number;
  content: ReactNode;
  dismiss(): void;
}

/** The open sheets, lowest first. */
export const sheetsAtom = atom<OpenSheet[]>([]);

let lastId = 0;
const nextId = () => ++lastId;

/**
 * Shows a sheet above everything and resolves with what it passes to `close`, or with undefined when the user
 * dismisses it or `signal` aborts. `render` runs once, so a sheet keeps its own state and reads live data by hooks.
 */
export function useOpenSheet() {
  const setSheets = useSetAtom(sheetsAtom);

  return <Answer = void>(render: (close: (answer?: Answer) => void) => ReactNode, signal?: AbortSignal) =>
    new Promise<Answer | undefined>((resolve) => {
      if (signal?.aborted) return resolve(undefined);
      const id = nextId();
      const close = (answer?: Answer) => {
        setSheets((sheets) => sheets.filter((sheet) => sheet.id !== id));
        stopListening();
        resolve(answer);
      };
      const opened = { id, content: render(close), dismiss: () => close() };
      const stopListening = onAbort(signal, opened.dismiss);
      Keyboard.dismiss();
      setSheets((sheets) => [...sheets, opened]);
    });
}
