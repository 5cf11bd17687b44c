import {createIllustrationSvg, ILLUSTRATION_SIZE} from '@portico/client/artwork';
import {SvgXml} from 'react-native-svg';
import {useTheme} from '../../theme/index.js';

export function Illustration({name, width = 216}) {
  const {colors} = useTheme();
  const height = (width * ILLUSTRATION_SIZE.height) / ILLUSTRATION_SIZE.width;
  return (
    <SvgXml
      aria-hidden
      xml={createIllustrationSvg(name, colors)}
      width={width}
      height={height}
      style={{alignSelf: 'center'}}
    />
  );
}
