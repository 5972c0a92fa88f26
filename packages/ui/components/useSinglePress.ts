import { useState } from 'react';

/**
 * Props for a pressable whose action must not start twice. A busy phone delivers both taps of a double tap before any
 * timer runs, and react-query reports a pending mutation from a timer, so the control rests until after that one.
 */
export function useSinglePress(action: (() => unknown) | undefined, disabled = false) {
  const [isResting, setIsResting] = useState(false);

  function onPress() {
    const outcome = action?.();
    setIsResting(true);
    Promise.resolve(outcome).finally(() => setTimeout(() => setIsResting(false)));
  }

  return { onPress, disabled: disabled || isResting };
}
