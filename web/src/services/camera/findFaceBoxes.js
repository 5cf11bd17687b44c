import {wrap} from 'comlink';

// One worker serves every capture, so a kiosk loads the model once.
let detector = null;

function startDetector() {
  const worker = new Worker(new URL('./faceDetectorWorker.js', import.meta.url), {type: 'module'});
  return {worker, detectFaces: wrap(worker)};
}

/** Detects faces off the main thread. The first call downloads the detector. */
export async function findFaceBoxes(imageData) {
  detector ??= startDetector();
  const {worker, detectFaces} = detector;
  try {
    return await new Promise((resolve, reject) => {
      // A worker whose script fails to load never replies.
      worker.onerror = () => reject(new Error('the face detector worker failed to load'));
      detectFaces(imageData).then(resolve, reject);
    });
  } catch (error) {
    worker.terminate();
    detector = null;
    throw error;
  }
}
