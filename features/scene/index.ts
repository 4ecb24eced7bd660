export { PondCanvas } from './components/PondCanvas';
export { PondSceneProvider } from './components/PondSceneProvider';
export { PondTouchArea } from './components/PondTouchArea';
export { usePondScene } from './hooks/usePondScene';
export type { SceneCircle, SceneLight, SceneMode, SceneRect, SceneSettings } from './types';
export { loadPondImages } from './utils/loadPondImages';
export { renderPondSnapshot } from './utils/renderPondSnapshot';
export { selectSceneLight } from './utils/selectSceneLight';
export type { PondImages } from './worklets/drawing/types';
