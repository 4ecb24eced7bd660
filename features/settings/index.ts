export * from './components/AboutScreen';
export * from './components/SettingsScreen';
