import {FRAME_SHORT_SIDE_PIXELS} from './frameFormat.js';

// Each limit is at or beyond that of the server's quality gate, because the detectors draw
// different boxes: a hint must not hold back a frame that the server would accept.
const MAX_SECOND_FACE_RATIO = 0.8;
const MIN_FACE_SIZE_RATIO = 64 / FRAME_SHORT_SIDE_PIXELS;
const MAX_FACE_HEIGHT_RATIO = 0.9;
const MAX_CENTRE_OFFSET_RATIO = 0.36;
const MIN_HIGHLIGHT_LUMA = 34;
const MAX_MEDIAN_LUMA = 248;

/** A face's centre and size in pixels. */
export function getFacePosition({x, y, width, height}) {
  return {x: x + width / 2, y: y + height / 2, size: Math.max(width, height)};
}

export function sortFacesBySize(faces) {
  return [...faces].sort((a, b) => getFacePosition(b).size - getFacePosition(a).size);
}

function findLightIssue(lumaSamples) {
  const sortedSamples = [...lumaSamples].sort((a, b) => a - b);
  const getQuantile = fraction => sortedSamples[Math.floor(fraction * sortedSamples.length)];
  // Highlights, unlike the mean, stay bright on well-lit dark skin.
  if (getQuantile(0.95) < MIN_HIGHLIGHT_LUMA) return 'too_dark';
  return getQuantile(0.5) > MAX_MEDIAN_LUMA ? 'too_bright' : null;
}

function findDistanceIssue({size}, {width, height}) {
  if (size / Math.min(width, height) < MIN_FACE_SIZE_RATIO) return 'too_far';
  return size / height > MAX_FACE_HEIGHT_RATIO ? 'too_near' : null;
}

function isOffCentre({x, y}, {width, height}) {
  return Math.max(Math.abs(x / width - 0.5), Math.abs(y / height - 0.5)) > MAX_CENTRE_OFFSET_RATIO;
}

/**
 * Lists what prevents a capture, most important first. `observation` describes one upright frame:
 * `{width, height, lumaSamples, faces: [{x, y, width, height, lumaSamples}]}`, in pixels, with
 * luma from 0 to 255.
 */
export function findFramingIssues(observation) {
  const [face, secondFace] = sortFacesBySize(observation.faces);
  if (!face) return [findLightIssue(observation.lumaSamples), 'no_face'].filter(Boolean);

  const position = getFacePosition(face);
  const secondFaceRatio = secondFace ? getFacePosition(secondFace).size / position.size : 0;
  return [
    secondFaceRatio > MAX_SECOND_FACE_RATIO && 'several_faces',
    findDistanceIssue(position, observation),
    isOffCentre(position, observation) && 'off_centre',
    findLightIssue(face.lumaSamples),
  ].filter(Boolean);
}
