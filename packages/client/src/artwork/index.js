export {
  createIllustrationSvg,
  ILLUSTRATION_NAMES,
  ILLUSTRATION_SIZE,
} from './createIllustrationSvg.js';
export {createMarkSvg} from './createMarkSvg.js';
export {createResultAnimation} from './createResultAnimation.js';
