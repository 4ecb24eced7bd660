export { GardenCanvas } from './components/GardenCanvas';
export { PondCanvas } from './components/PondCanvas';
export { PondSceneProvider } from './components/PondSceneProvider';
export { PondTouchArea } from './components/PondTouchArea';
export { usePondScene } from './hooks/usePondScene';
export type { SceneLight, SceneMode, SceneRect, SceneSettings } from './types';
export { loadPondImages } from './utils/loadPondImages';
export { renderPondSnapshot } from './utils/renderPondSnapshot';
export { selectSceneLight } from './utils/selectSceneLight';
