/** The router ignores incoming links: the LinkSource service delivers them to features/links. */
export function redirectSystemPath({ initial }: { initial: boolean }): string | null {
  return initial ? '/' : null;
}
