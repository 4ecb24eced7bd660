export * from './BackdropProvider';
export * from './PondBackdrop';
export * from './SceneRegion';
export * from './useSceneLight';
