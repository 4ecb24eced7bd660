export * from './components/BreatheRunningScreen';
export * from './components/BreatheSetupScreen';
export * from './strings';
