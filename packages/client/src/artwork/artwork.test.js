import {describe, expect, test} from 'vitest';
import {COLORS} from '../theme/index.js';
import {createIllustrationSvg, createResultAnimation, ILLUSTRATION_NAMES} from './index.js';

describe('createIllustrationSvg', () => {
  test.each(ILLUSTRATION_NAMES)('paints %s with theme colours only', name => {
    const svg = createIllustrationSvg(name, COLORS.dark);

    const paints = [...svg.matchAll(/ (?:fill|stroke)="([^"]*)"/g)].map(match => match[1]);

    expect(['none', ...Object.values(COLORS.dark)]).toEqual(expect.arrayContaining(paints));
  });

  test('throws for an unknown name', () => {
    expect(() => createIllustrationSvg('sunset', COLORS.light)).toThrow('received sunset');
  });
});

describe('createResultAnimation', () => {
  test('converts the tone of the status to Lottie colour channels', () => {
    const animation = createResultAnimation('failure', {...COLORS.light, danger: '#FF0033'});

    const fill = animation.layers.at(-1).shapes.find(shape => shape.ty === 'fl');

    expect(fill.c.k).toEqual([1, 0, 0.2, 1]);
  });
});
