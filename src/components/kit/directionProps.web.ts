import type { Direction } from '../../../core/text/textDirection';

export const viewDirectionProps = (direction: Direction): object => ({ dir: direction });

export const textDirectionProps = viewDirectionProps;
