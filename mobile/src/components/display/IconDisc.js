import {Disc} from './Disc.js';
import {Icon} from './Icon.js';

export function IconDisc({icon, tone = 'primary', size = 40}) {
  return (
    <Disc tone={tone} size={size}>
      <Icon name={icon} size={Math.round(size * 0.55)} color={tone} />
    </Disc>
  );
}
