export function createFakeSystemUi() {
  let backListeners: (() => void)[] = [];
  const systemUi = {
    backgroundColor: '',
    isKeptAwake: false,
    /** Like Android, calls only the listener that was added last. */
    pressBackButton: () => backListeners.at(-1)?.(),

    hideSplashScreen: jest.fn(),
    openSystemSettings: jest.fn(async () => {}),
    setColorScheme: jest.fn(),
    interceptBackButton(listener: () => void) {
      backListeners.push(listener);
      return () => {
        backListeners = backListeners.filter((other) => other !== listener);
      };
    },
    async setBackgroundColor(color: string) {
      systemUi.backgroundColor = color;
    },
    async setKeepAwake(isEnabled: boolean) {
      systemUi.isKeptAwake = isEnabled;
    },
  };
  return systemUi;
}
