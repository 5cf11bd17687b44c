import {spriteUrl} from 'virtual:icon-sprite';
import {getColor} from '../../theme/cssVariables.js';

/** A decorative Material Design icon. `color` is a key of COLORS; the default is the text's. */
export function Icon({name, size = 20, color}) {
  return (
    <svg
      viewBox="0 0 24 24"
      width={size}
      height={size}
      aria-hidden="true"
      style={{flex: 'none', fill: color ? getColor(color) : 'currentColor'}}
    >
      <use href={`${spriteUrl}#${name}`} />
    </svg>
  );
}
