import {createRequire} from 'node:module';
import {InferenceSession, Tensor} from 'onnxruntime-node';

const require = createRequire(import.meta.url);

// The worker pool supplies the parallelism. Severity 3 logs errors only.
const SESSION_OPTIONS = {intraOpNumThreads: 1, interOpNumThreads: 1, logSeverityLevel: 3};

async function loadModel(fileName, inputShape) {
  const path = require.resolve(`faceplugin-face-recognition-js/model/${fileName}`);
  const session = await InferenceSession.create(path, SESSION_OPTIONS);
  return {run: values => session.run({input: new Tensor('float32', values, inputShape)})};
}

export async function loadModels() {
  return {
    detection: await loadModel('fr_detect.onnx', [1, 3, 240, 320]),
    landmarks: await loadModel('fr_landmark.onnx', [1, 1, 64, 64]),
    embedding: await loadModel('fr_feature.onnx', [1, 3, 112, 112]),
    liveness: await loadModel('fr_liveness.onnx', [1, 3, 128, 128]),
  };
}
