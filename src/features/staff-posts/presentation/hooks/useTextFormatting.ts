import { useCallback, useEffect, useRef, useState } from 'react';
import type { TextInput } from 'react-native';

import type { TextBoxProps } from '@/components/ui/TextBox';

import type { SelectedText, TextSelection } from '../../domain/formatting';

interface TextFormatting {
  inputProps: Pick<TextBoxProps, 'ref' | 'selection' | 'onSelectionChange' | 'onChange'>;
  getSource: () => SelectedText;
  applyResult: (result: SelectedText) => void;
}

/** Connects a toolbar to an input. The callbacks are stable, so typing skips the toolbar. */
export function useTextFormatting(text: string, setText: (text: string) => void): TextFormatting {
  const inputRef = useRef<TextInput>(null);
  const textRef = useRef(text);
  const selectionRef = useRef<TextSelection>({ start: text.length, end: text.length });
  // The selection is controlled only from a format until the next input event: a selection that
  // is always controlled makes the cursor jump on Android.
  const [requestedSelection, setRequestedSelection] = useState<TextSelection>();

  useEffect(() => {
    textRef.current = text;
  }, [text]);

  return {
    inputProps: {
      ref: inputRef,
      selection: requestedSelection,
      onChange: () => setRequestedSelection(undefined),
      onSelectionChange: ({ nativeEvent: { selection } }) => {
        // A backward drag on Android reports `start` after `end`.
        const { start, end } = selection;
        selectionRef.current = { start: Math.min(start, end), end: Math.max(start, end) };
        setRequestedSelection(undefined);
      },
    },
    getSource: useCallback(() => ({ text: textRef.current, selection: selectionRef.current }), []),
    applyResult: useCallback(
      (result) => {
        inputRef.current?.focus();
        selectionRef.current = result.selection;
        setText(result.text);
        setRequestedSelection(result.selection);
      },
      [setText],
    ),
  };
}
