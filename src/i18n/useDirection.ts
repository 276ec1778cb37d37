import { createContext, use } from 'react';
import type { Direction } from '../../core/text/textDirection';

export const languageDirection = (language: string | null): Direction => (language === 'ar' ? 'rtl' : 'ltr');

/** A context rather than a listener on i18next, as every piece of text reads it. */
export const DirectionContext = createContext<Direction>('ltr');

export const useDirection = (): Direction => use(DirectionContext);
