export interface LinkSource {
  /**
   * Calls `listener` with the URL of each link, quick action and notification tap. The link that
   * launched the app is delivered during this call. Returns the unsubscriber.
   */
  subscribe(listener: (url: string) => void): () => void;
}
