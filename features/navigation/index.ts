export * from './AppLayout';
export * from './RunningScreen';
