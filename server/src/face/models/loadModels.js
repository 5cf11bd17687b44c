import {readFile} from 'node:fs/promises';
import {createRequire} from 'node:module';
import {InferenceSession, Tensor} from 'onnxruntime-node';
import {optimiseModel} from './optimiseModel.js';

const require = createRequire(import.meta.url);

// The worker pool supplies the parallelism. Severity 3 logs errors only.
const SESSION_OPTIONS = {intraOpNumThreads: 1, interOpNumThreads: 1, logSeverityLevel: 3};

export function readModelFile(fileName) {
  return readFile(require.resolve(`faceplugin-face-recognition-js/model/${fileName}`));
}

export async function createModel(modelBytes) {
  const session = await InferenceSession.create(modelBytes, SESSION_OPTIONS);
  const [{shape}] = session.inputMetadata;
  return {run: values => session.run({input: new Tensor('float32', values, shape)})};
}

export async function loadModels() {
  return {
    detection: await createModel(await readModelFile('fr_detect.onnx')),
    landmarks: await createModel(await readModelFile('fr_landmark.onnx')),
    embedding: await createModel(optimiseModel(await readModelFile('fr_feature.onnx'))),
    liveness: await createModel(optimiseModel(await readModelFile('fr_liveness.onnx'))),
  };
}
