import '../disableOnnxTelemetry.js';
import {expect, test} from 'vitest';
import {createModel, readModelFile} from './loadModels.js';
import {optimiseModel} from './optimiseModel.js';

async function runModel(modelBytes, input) {
  const model = await createModel(modelBytes);
  const {output} = await model.run(input);
  return [...output.data];
}

test.each([
  {fileName: 'fr_feature.onnx', side: 112, maxValue: 1},
  {fileName: 'fr_liveness.onnx', side: 128, maxValue: 255},
])('preserves the output of $fileName', async ({fileName, side, maxValue}) => {
  const modelBytes = await readModelFile(fileName);
  const input = Float32Array.from(
    {length: 3 * side * side},
    (_value, index) => maxValue * Math.abs(Math.sin(index / 50)),
  );
  const expectedOutput = await runModel(modelBytes, input);

  const output = await runModel(optimiseModel(modelBytes), input);

  expect(output).toEqual(expectedOutput.map(value => expect.closeTo(value, 3)));
});
