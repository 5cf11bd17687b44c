import {createMarkSvg} from '@portico/client/artwork';
import {SvgXml} from 'react-native-svg';

const MARK_SVG = createMarkSvg();

export function BrandMark({size = 40}) {
  return <SvgXml aria-hidden xml={MARK_SVG} width={size} height={size} />;
}
