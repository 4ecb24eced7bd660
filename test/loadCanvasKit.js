const { readFileSync } = require('node:fs');

const initializeCanvasKit = require('canvaskit-wasm/bin/full/canvaskit');

// CanvasKit checks arrays with `instanceof`, so it must be loaded inside Jest's sandbox.
module.exports = async () => {
  const wasmBinary = readFileSync(require.resolve('canvaskit-wasm/bin/full/canvaskit.wasm'));
  global.CanvasKit = await initializeCanvasKit({ wasmBinary });
};
