import onnxProto from 'onnx-proto';
import {createTensor, readTensorValues} from './floatTensors.js';

const {AttributeProto, ModelProto} = onnxProto.onnx;

const COLOUR_CHANNEL_COUNT = 3;
const CHANNEL_BLOCK_SIZE = 16;

function roundUpChannelCount(count) {
  return count <= COLOUR_CHANNEL_COUNT
    ? count
    : Math.ceil(count / CHANNEL_BLOCK_SIZE) * CHANNEL_BLOCK_SIZE;
}

function countElements(dims) {
  return dims.reduce((product, length) => product * length, 1);
}

/** Pads the output and input channels, which are the first two dimensions, with zeros. */
function padTensor(tensor) {
  const dims = tensor.dims.map(Number);
  const paddedDims = dims.map((length, axis) => (axis < 2 ? roundUpChannelCount(length) : length));
  const rowLength = countElements(dims.slice(1));
  const paddedRowLength = countElements(paddedDims.slice(1));
  const values = readTensorValues(tensor);
  const paddedValues = new Float32Array(countElements(paddedDims));
  for (let row = 0; row < dims[0]; row++) {
    paddedValues.set(
      values.subarray(row * rowLength, (row + 1) * rowLength),
      row * paddedRowLength,
    );
  }
  return createTensor(tensor.name, paddedDims, paddedValues);
}

function padChannels(graph) {
  const nodes = graph.node.filter(node => ['Conv', 'PRelu'].includes(node.opType));
  const weightNames = new Set(nodes.flatMap(node => node.input.slice(1)));
  graph.initializer = graph.initializer.map(tensor =>
    weightNames.has(tensor.name) ? padTensor(tensor) : tensor,
  );
  for (const attribute of nodes.flatMap(node => node.attribute)) {
    if (attribute.name === 'group') {
      attribute.i = roundUpChannelCount(Number(attribute.i));
    }
  }
}

/** A depthwise 1 x 1 convolution, which multiplies each channel by its factor. */
function createScaleNode(graph, input, factors, output) {
  const weights = createTensor(`${output}_factors`, [factors.length, 1, 1, 1], factors);
  graph.initializer.push(weights);
  const group = {name: 'group', type: AttributeProto.AttributeType.INT, i: factors.length};
  return {opType: 'Conv', input: [input, weights.name], output: [output], attribute: [group]};
}

/** PRelu(x) = x + (1 - slope) * Relu(-x), which ONNX Runtime fuses into two convolutions. */
function expandPRelu(graph, node) {
  const [input, slopeName] = node.input;
  const [output] = node.output;
  const slopes = readTensorValues(graph.initializer.find(tensor => tensor.name === slopeName));
  const complements = slopes.map(slope => 1 - slope);
  return [
    createScaleNode(graph, input, new Float32Array(slopes.length).fill(-1), `${output}_negated`),
    {opType: 'Relu', input: [`${output}_negated`], output: [`${output}_relu`]},
    createScaleNode(graph, `${output}_relu`, complements, `${output}_correction`),
    {opType: 'Add', input: [`${output}_correction`, input], output: [output]},
  ];
}

/**
 * Returns an ONNX model with the same outputs that runs faster. ONNX Runtime's
 * fast, channel-blocked layout supports neither PRelu nor odd channel counts, so the original
 * converts its tensors back and forth at every layer.
 */
export function optimiseModel(modelBytes) {
  const model = ModelProto.decode(modelBytes);
  const {graph} = model;
  padChannels(graph);
  graph.node = graph.node.flatMap(node =>
    node.opType === 'PRelu' ? expandPRelu(graph, node) : node,
  );
  return ModelProto.encode(model).finish();
}
