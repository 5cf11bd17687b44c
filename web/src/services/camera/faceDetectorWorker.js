import {setWasmPaths} from '@tensorflow/tfjs-backend-wasm';
import simdWasmUrl from '@tensorflow/tfjs-backend-wasm/dist/tfjs-backend-wasm-simd.wasm?url';
import threadedWasmUrl from '@tensorflow/tfjs-backend-wasm/dist/tfjs-backend-wasm-threaded-simd.wasm?url';
import wasmUrl from '@tensorflow/tfjs-backend-wasm/dist/tfjs-backend-wasm.wasm?url';
import {loadGraphModel} from '@tensorflow/tfjs-converter';
import {setBackend} from '@tensorflow/tfjs-core';
import {expose} from 'comlink';
// The package's export map omits its models directory, which its documentation says to self-host.
import weightsUrl from '../../../../node_modules/@vladmandic/human/models/blazeface.bin?url';
import modelUrl from '../../../../node_modules/@vladmandic/human/models/blazeface.json?url';
import {detectFaces} from './detectFaces.js';

async function loadModel() {
  setWasmPaths({
    'tfjs-backend-wasm.wasm': wasmUrl,
    'tfjs-backend-wasm-simd.wasm': simdWasmUrl,
    'tfjs-backend-wasm-threaded-simd.wasm': threadedWasmUrl,
  });
  await setBackend('wasm');
  return loadGraphModel(modelUrl, {weightUrlConverter: async () => weightsUrl});
}

let modelPromise;

expose(async imageData => {
  modelPromise ??= loadModel();
  return detectFaces(await modelPromise, imageData);
});
