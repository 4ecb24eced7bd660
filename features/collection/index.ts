export * from './components/CollectionScreen';
