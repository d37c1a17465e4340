import { createContext, useContext, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 360;
/** No phone is this narrow at the default text size. */
const MIN_DEFAULT_TEXT_WIDTH = 280;

/** The window's width divided by the system's text scale. */
const ScaledWidthContext = createContext(MIN_REGULAR_WIDTH);

export function WindowWidthProvider({ children }: { children: ReactNode }) {
  const { width, fontScale } = useWindowDimensions();
  return <ScaledWidthContext value={width / fontScale}>{children}</ScaledWidthContext>;
}

/** True on a small phone or with enlarged text, where decoration gives way to text. */
export function useIsCompactWindow(): boolean {
  return useContext(ScaledWidthContext) < MIN_REGULAR_WIDTH;
}

/** True if the text is so large that items side by side would break their words. */
export function useHasLargeText(): boolean {
  return useContext(ScaledWidthContext) < MIN_DEFAULT_TEXT_WIDTH;
}
