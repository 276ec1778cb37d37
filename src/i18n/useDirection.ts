import { createContext, use } from 'react';
import type { Direction } from '../../core/text/textDirection';

/** A context rather than a listener on i18next, as every piece of text reads it. */
export const DirectionContext = createContext<Direction>('ltr');

export const useDirection = (): Direction => use(DirectionContext);
