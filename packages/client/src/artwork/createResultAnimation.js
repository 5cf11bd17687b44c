// The abbreviated keys are those of the Lottie format: https://lottie.github.io/lottie-spec/

const CANVAS_SIZE = 200;
const FRAME_RATE = 60;
const FRAME_COUNT = 54;
const ROUND = 2;
const EASE_OUT = {o: {x: [0.2], y: [0.6]}, i: {x: [0.4], y: [1]}};

// prettier-ignore
const RESULTS = {
  success: {tone: 'success', polylines: [[[-26, 2], [-8, 20], [27, -18]]]},
  failure: {tone: 'danger', polylines: [[[-21, -21], [21, 21]], [[21, -21], [-21, 21]]]},
  pending: {tone: 'warning', polylines: [[[-3, -31], [-3, 4], [22, 19]]]},
};

function createConstant(value) {
  return {a: 0, k: value};
}

function createKeyframes(valuesByFrame) {
  const keyframes = Object.entries(valuesByFrame).map(([frame, value]) => ({
    t: Number(frame),
    s: value,
    ...EASE_OUT,
  }));
  return {a: 1, k: keyframes};
}

function createColor(hexColor) {
  const channels = hexColor.match(/\w\w/g).map(channel => parseInt(channel, 16) / 255);
  return createConstant([...channels, 1]);
}

function createLayer(name, shapes, scale = createConstant([100, 100, 100])) {
  const transform = {
    a: createConstant([0, 0, 0]),
    p: createConstant([CANVAS_SIZE / 2, CANVAS_SIZE / 2, 0]),
    r: createConstant(0),
    o: createConstant(100),
    s: scale,
  };
  return {ty: 4, nm: name, ip: 0, op: FRAME_COUNT + 1, st: 0, sr: 1, ks: transform, shapes};
}

function createDiscLayer({color, diameter, opacity, startFrame}) {
  const shapes = [
    {ty: 'el', p: createConstant([0, 0]), s: createConstant([diameter, diameter])},
    {ty: 'fl', c: createColor(color), o: createConstant(opacity)},
  ];
  const scale = createKeyframes({
    [startFrame]: [0, 0, 100],
    [startFrame + 16]: [104, 104, 100],
    [startFrame + 26]: [100, 100, 100],
  });
  return createLayer(`disc ${diameter}`, shapes, scale);
}

function createPath(vertices) {
  // lottie-web converts tangents in place, so `i` and `o` must not share their arrays.
  const createTangents = () => vertices.map(() => [0, 0]);
  return {
    ty: 'sh',
    ks: createConstant({c: false, v: vertices, i: createTangents(), o: createTangents()}),
  };
}

function createGlyphLayer(polylines, color) {
  const drawnPercentage = createKeyframes({14: [0], 38: [100]});
  return createLayer('glyph', [
    ...polylines.map(createPath),
    {ty: 'tm', s: createConstant(0), e: drawnPercentage, o: createConstant(0), m: 1},
    {
      ty: 'st',
      c: createColor(color),
      o: createConstant(100),
      w: createConstant(11),
      lc: ROUND,
      lj: ROUND,
    },
  ]);
}

/** Returns the Lottie animation of a `success`, `failure` or `pending` result. */
export function createResultAnimation(status, colors) {
  const {tone, polylines} = RESULTS[status];
  const color = colors[tone];
  const layers = [
    createGlyphLayer(polylines, colors.onPrimary),
    createDiscLayer({color, diameter: 134, opacity: 100, startFrame: 0}),
    createDiscLayer({color, diameter: 162, opacity: 16, startFrame: 5}),
    createDiscLayer({color, diameter: 190, opacity: 10, startFrame: 10}),
  ];
  return {
    v: '5.7.0',
    nm: status,
    fr: FRAME_RATE,
    ip: 0,
    op: FRAME_COUNT,
    w: CANVAS_SIZE,
    h: CANVAS_SIZE,
    assets: [],
    layers: layers.map((layer, index) => ({...layer, ind: index + 1})),
  };
}
