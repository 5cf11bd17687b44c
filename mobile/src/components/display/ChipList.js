import {Row} from '../layout/Row.js';
import {StatusChip} from './StatusChip.js';

export function ChipList({chips, justify}) {
  return (
    <Row gap="xs" justify={justify} isWrapping style={{flexShrink: 1}}>
      {chips.map(chip => (
        <StatusChip key={chip.label} {...chip} />
      ))}
    </Row>
  );
}
