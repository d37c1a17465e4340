import { createContext } from 'react';

export const DEFAULT_MAX_FONT_SCALE = 2;

/** The upper limit on the system's text scale for all text below it. A fixed bar lowers it. */
export const MaxFontScaleContext = createContext(DEFAULT_MAX_FONT_SCALE);
