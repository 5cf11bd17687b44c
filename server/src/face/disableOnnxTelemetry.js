// onnxruntime-node reads this variable from the process environment when it loads. A worker's
// process.env is only a copy, so this module must be imported on the main thread.
process.env.ORT_DISABLE_TELEMETRY = '1';
