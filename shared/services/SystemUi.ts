export interface SystemUi {
  hideSplashScreen(): void;
  /** Sends Android's Back button to `listener` instead of the navigator. Returns the unsubscriber. */
  interceptBackButton(listener: () => void): () => void;
  openSystemSettings(): Promise<void>;
  /** Sets the color of the native root view, which shows during rotation and behind system bars. */
  setBackgroundColor(color: string): Promise<void>;
  /** Applies the Appearance setting to native controls such as switches and the share sheet. */
  setColorScheme(colorScheme: 'system' | 'light' | 'dark'): void;
  setKeepAwake(isEnabled: boolean): Promise<void>;
}
