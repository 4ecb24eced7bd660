export * from './components/AppProviders';
export * from './createRuntime';
export * from './launchStore';
export * from './recoverSessionInBackground';
