export * from './components/SleepRunningScreen';
export * from './components/SleepSetupScreen';
