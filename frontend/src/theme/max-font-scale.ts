import { createContext } from 'react';

import { MAX_FONT_SCALE } from './typography';

/** Limits how far the system text size enlarges the text in a subtree. */
export const MaxFontScaleContext = createContext(MAX_FONT_SCALE);
