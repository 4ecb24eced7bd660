export * from './components/FocusRunningScreen';
export * from './components/FocusSetupScreen';
export * from './components/MinuteDial';
