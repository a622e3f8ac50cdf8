import { useEffect, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import type { RouteOption } from '@/types/route';

/** Native polylines cannot be animated, so the fade is a few discrete colours. */
const FADE_OPACITIES = [0.6, 0.4, 0.25, 0.1];
const FADE_STEP_MS = 110;

/** The options that `options` replaced, with their current opacity; empty once they have faded out. */
export function useFadingOptions(options: RouteOption[]): { fadingOptions: RouteOption[]; opacity: number } {
  const isMotionReduced = useReducedMotion();
  const [fade, setFade] = useState({ options, fadingOptions: [] as RouteOption[], stepIndex: 0 });

  if (fade.options !== options) {
    const removedOptions = fade.options.filter(({ id }) => !options.some((option) => option.id === id));
    setFade({ options, fadingOptions: isMotionReduced ? [] : removedOptions, stepIndex: 0 });
  }

  useEffect(() => {
    if (fade.fadingOptions.length === 0) return undefined;
    const isLastStep = fade.stepIndex === FADE_OPACITIES.length - 1;
    const nextFade = isLastStep ? { ...fade, fadingOptions: [] } : { ...fade, stepIndex: fade.stepIndex + 1 };
    const timer = setTimeout(() => setFade(nextFade), FADE_STEP_MS);
    return () => clearTimeout(timer);
  }, [fade]);

  return { fadingOptions: fade.fadingOptions, opacity: FADE_OPACITIES[fade.stepIndex] };
}
