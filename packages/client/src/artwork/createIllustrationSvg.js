import {peopleScenes} from './peopleScenes.js';
import {recordScenes} from './recordScenes.js';
import {drawBackdrop} from './shapes.js';
import {statusScenes} from './statusScenes.js';

const SCENES = {...peopleScenes, ...recordScenes, ...statusScenes};

export const ILLUSTRATION_NAMES = Object.keys(SCENES);
export const ILLUSTRATION_SIZE = {width: 240, height: 200};

/** Returns the SVG markup of the named illustration in a theme's colours. */
export function createIllustrationSvg(name, colors) {
  const drawScene = SCENES[name];
  if (!drawScene) {
    throw new Error(`name must be one of ${ILLUSTRATION_NAMES.join(', ')}, received ${name}`);
  }
  const {width, height} = ILLUSTRATION_SIZE;
  const content = drawBackdrop(colors) + drawScene(colors).join('');
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${width} ${height}">${content}</svg>`;
}
