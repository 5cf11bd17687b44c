import {createIllustrationSvg} from '@portico/client/artwork';
import {SvgImage} from './SvgImage.jsx';
import {useColors} from './useColors.js';

export function Illustration({name, width = 200}) {
  const markup = createIllustrationSvg(name, useColors());
  return (
    <SvgImage markup={markup} width={width} style={{maxWidth: '100%', aspectRatio: '6 / 5'}} />
  );
}
