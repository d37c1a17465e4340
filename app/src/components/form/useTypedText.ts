import { useState } from 'react';

/**
 * Keeps what the user typed for a numeric `value`, until something else changes that value.
 * An untouched field leaves `value` exact, whatever its rounding on screen.
 */
export function useTypedText<Text>(
  value: number | undefined,
  setValue: (value: number | undefined) => void,
  codec: { format(value: number | undefined): Text; parse(text: Text): number | undefined },
) {
  const [typed, setTyped] = useState<{ text: Text; value: number | undefined }>();
  function setText(text: Text) {
    const parsedValue = codec.parse(text);
    setTyped({ text, value: parsedValue });
    setValue(parsedValue);
  }
  return [
    typed && Object.is(typed.value, value) ? typed.text : codec.format(value),
    setText,
  ] as const;
}
