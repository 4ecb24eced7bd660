export * from './backupStore';
export * from './components/DataSettingsSection';
