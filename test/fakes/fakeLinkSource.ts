export function createFakeLinkSource() {
  let currentListener: ((url: string) => void) | undefined;
  let launchUrl: string | undefined;
  return {
    /** Before the app is launched, `url` becomes its launch link. */
    openLink(url: string) {
      if (currentListener) currentListener(url);
      else launchUrl = url;
    },
    /** Sets the link of the next launch while an earlier one is still running. */
    setLaunchLink(url: string) {
      launchUrl = url;
    },
    subscribe(listener: (url: string) => void) {
      currentListener = listener;
      if (launchUrl !== undefined) listener(launchUrl);
      launchUrl = undefined;
      return () => {
        currentListener = undefined;
      };
    },
  };
}
