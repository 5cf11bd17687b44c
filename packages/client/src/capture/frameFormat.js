/** Frames are scaled to this shorter side. Half of it measurably weakens the liveness check. */
export const FRAME_SHORT_SIDE_PIXELS = 480;
export const FRAME_JPEG_QUALITY = 0.9;

/** Luma is sampled on a square grid over this middle part of a box, which omits hair and background. */
export const LUMA_REGION_RATIO = 0.6;
export const LUMA_SAMPLES_PER_SIDE = 12;

/** The size at which a camera image is uploaded. It is never enlarged. */
export function getUploadSize({width, height}) {
  const scale = Math.min(FRAME_SHORT_SIDE_PIXELS / Math.min(width, height), 1);
  return {width: Math.round(width * scale), height: Math.round(height * scale)};
}
