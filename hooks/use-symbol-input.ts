import { useRef, useState } from "react";
import { Keyboard, type TextInputProps } from "react-native";

import { useDisclosure } from "@/hooks/use-disclosure";

interface Selection {
  start: number;
  end: number;
}

/** Connects the symbol keyboard to a text input. Spread `inputProps` onto that input. */
export function useSymbolInput(value: string, onChange: (value: string) => void) {
  const keyboard = useDisclosure();
  const selection = useRef<Selection | null>(null);
  // Set only after an insertion: a permanently controlled selection makes Android's cursor jump.
  const [forcedSelection, setForcedSelection] = useState<Selection>();

  function replaceRange(start: number, end: number, text: string): void {
    const cursor = { start: start + text.length, end: start + text.length };
    selection.current = cursor;
    setForcedSelection(cursor);
    onChange(value.slice(0, start) + text + value.slice(end));
  }

  const getSelection = () => selection.current ?? { start: value.length, end: value.length };

  const inputProps: TextInputProps = {
    selection: forcedSelection,
    onSelectionChange: (event) => {
      selection.current = event.nativeEvent.selection;
      setForcedSelection(undefined);
    },
  };

  return {
    inputProps,
    isKeyboardOpen: keyboard.isOpen,
    closeKeyboard: keyboard.close,
    toggleKeyboard: () => {
      Keyboard.dismiss();
      keyboard.toggle();
    },
    insertText: (text: string) => {
      const { start, end } = getSelection();
      replaceRange(start, end, text);
    },
    deleteBackward: () => {
      const { start, end } = getSelection();
      const previousCharacter = Array.from(value.slice(0, start)).at(-1) ?? "";
      replaceRange(start === end ? start - previousCharacter.length : start, end, "");
    },
  };
}
