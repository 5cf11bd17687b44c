import {
  FRAME_JPEG_QUALITY,
  getUploadSize,
  LUMA_REGION_RATIO,
  LUMA_SAMPLES_PER_SIDE,
} from '@portico/client/capture';
import {findFaceBoxes} from './findFaceBoxes.js';

const DETECTOR_INPUT_SIDE = 256;

function createCanvasContext(width, height) {
  return new OffscreenCanvas(width, height).getContext('2d', {willReadFrequently: true});
}

function drawVideo(video, {width, height}) {
  const context = createCanvasContext(width, height);
  context.imageSmoothingQuality = 'medium';
  context.drawImage(video, 0, 0, width, height);
  return context;
}

function sampleLuma(canvas, box) {
  const side = LUMA_SAMPLES_PER_SIDE;
  const width = box.width * LUMA_REGION_RATIO;
  const height = box.height * LUMA_REGION_RATIO;
  const x = box.x + (box.width - width) / 2;
  const y = box.y + (box.height - height) / 2;
  const context = createCanvasContext(side, side);
  context.drawImage(canvas, x, y, width, height, 0, 0, side, side);
  const {data} = context.getImageData(0, 0, side, side);
  return Array.from({length: side * side}, (_value, index) => {
    const [red, green, blue] = data.subarray(4 * index);
    return 0.299 * red + 0.587 * green + 0.114 * blue;
  });
}

// A frozen camera never resolves this, so it cannot supply three copies of one image.
function waitForNewFrame(video) {
  return new Promise(resolve => video.requestVideoFrameCallback(resolve));
}

/** Measures the video's next frame for the capture sequence. */
export async function observeVideo(video) {
  await waitForNewFrame(video);
  const scale = DETECTOR_INPUT_SIDE / Math.max(video.videoWidth, video.videoHeight);
  const width = Math.round(video.videoWidth * scale);
  const height = Math.round(video.videoHeight * scale);
  const context = drawVideo(video, {width, height});
  const boxes = await findFaceBoxes(context.getImageData(0, 0, width, height));
  return {
    width,
    height,
    faces: boxes.map(box => ({...box, lumaSamples: sampleLuma(context.canvas, box)})),
    lumaSamples: sampleLuma(context.canvas, {x: 0, y: 0, width, height}),
  };
}

/** Returns the video's next frame as a JPEG Blob of the upload size. */
export async function takeVideoFrame(video) {
  await waitForNewFrame(video);
  const size = getUploadSize({width: video.videoWidth, height: video.videoHeight});
  return drawVideo(video, size).canvas.convertToBlob({
    type: 'image/jpeg',
    quality: FRAME_JPEG_QUALITY,
  });
}
