export * from './createHapticPlayer';
export * from './preferencesRepository';
export * from './preferencesSchema';
export * from './preferencesStore';
