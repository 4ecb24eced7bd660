import initializeCanvasKit, { type CanvasKit } from 'canvaskit-wasm/full';

let instance: CanvasKit | undefined;

export async function loadCanvasKit(): Promise<void> {
  instance ??= await initializeCanvasKit();
}

export function getCanvasKit(): CanvasKit {
  if (!instance) throw new Error('CanvasKit is not loaded. Await loadCanvasKit() first.');
  return instance;
}
