import onnxProto from 'onnx-proto';

const {TensorProto} = onnxProto.onnx;

export function readTensorValues(tensor) {
  // The copy aligns the bytes, which Float32Array requires.
  return new Float32Array(new Uint8Array(tensor.rawData).buffer);
}

export function createTensor(name, dims, values) {
  return {name, dims, dataType: TensorProto.DataType.FLOAT, rawData: new Uint8Array(values.buffer)};
}
