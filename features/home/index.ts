export * from './components/PondScreen';
