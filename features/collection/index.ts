export * from './collectibleArt';
export * from './components/CollectionScreen';
