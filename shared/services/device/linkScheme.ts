import Constants from 'expo-constants';

/** The scheme of the links that this variant of the app creates: the first in app.config.ts. */
export function getLinkScheme(): string {
  const [scheme] = [Constants.expoConfig?.scheme].flat();
  if (!scheme) throw new Error('The Expo config defines no scheme.');
  return scheme;
}
