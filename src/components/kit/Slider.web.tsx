import { hues, sizes } from '../../theme/tokens';
import type { SliderProps } from './Slider';

const STYLE = { width: '100%', height: sizes.touch, margin: 0, accentColor: hues.berry.strong };

/** The browser's own slider has the arrow keys, the spoken value and the mirroring that the library's web version lacks. */
export const Slider = ({ label, onChange, ...range }: SliderProps) => (
  <input
    type="range"
    aria-label={label}
    {...range}
    onChange={(event) => onChange(event.target.valueAsNumber)}
    style={STYLE}
  />
);
