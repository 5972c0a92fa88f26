import type { TextRange } from '@core/tsql/lines';
import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

const cursorAt = (offset: number): TextRange => ({ start: offset, end: offset });

/** The text and the cursor of a `CodeInput`, held by the screen so that its other parts can read and change them. */
export function useCodeText(initialText: string, onChange?: (text: string) => void) {
  const [text, setText] = useState(initialText);
  const [selection, setSelection] = useState(cursorAt(initialText.length));
  // The input is told where its cursor goes only until it has moved: a cursor that is always set fights fast typing.
  const [wantedCursor, setWantedCursor] = useState<TextRange>();
  const [isEditing, setIsEditing] = useState(false);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidHide', () => setIsEditing(false));
    return () => subscription.remove();
  }, []);

  const change = (nextText: string) => {
    setText(nextText);
    onChange?.(nextText);
  };

  const moveCursor = (offset: number) => {
    setSelection(cursorAt(offset));
    setWantedCursor(cursorAt(offset));
    setIsEditing(true);
  };

  return {
    text,
    selection,
    isBlank: !/\S/.test(text),
    hasSelection: selection.end > selection.start,
    isEditing,
    setIsEditing,
    /** Also brings the keyboard up. */
    moveCursor,
    /** Puts text at the cursor, or in place of the selection or of `range`, and leaves the cursor after it. */
    insert: (inserted: string, range: TextRange = selection) => {
      change(text.slice(0, range.start) + inserted + text.slice(range.end));
      moveCursor(range.start + inserted.length);
    },
    /** For `CodeInput` alone. */
    input: {
      wantedCursor,
      onType: (nextText: string) => {
        change(nextText);
        setWantedCursor(undefined);
        // A range of the old text must never be run as a selection of the new one.
        setSelection(({ start }) => cursorAt(Math.min(start, nextText.length)));
      },
      onSelect: ({ start, end }: TextRange) => {
        setWantedCursor(undefined);
        setSelection({ start, end });
      },
    },
  };
}

export type CodeText = ReturnType<typeof useCodeText>;
