import { useState } from 'react';
import { useAnimatedScrollHandler, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

/** React hears of a scroll once in this many points, and columns stay mounted at least as far off the screen. */
const STEP = 120;

/** Follows a sideways scroll on the UI thread, and gives the stretch of the content that is worth mounting. */
export function useSidewaysScroll(viewWidth: number) {
  const [step, setStep] = useState(0);
  const offset = useSharedValue(0);
  const pinned = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  const onScroll = useAnimatedScrollHandler(({ contentOffset: { x } }) => {
    const nextStep = Math.floor(x / STEP);
    if (nextStep !== Math.floor(offset.get() / STEP)) scheduleOnRN(setStep, nextStep);
    offset.set(x);
  });

  return { onScroll, pinned, from: (step - 1) * STEP, to: (step + 2) * STEP + viewWidth };
}
