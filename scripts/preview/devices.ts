export interface PreviewDevice {
  width: number;
  height: number;
  insets: { top?: number; bottom?: number; left?: number; right?: number };
  isFolded?: boolean;
  fontScale?: number;
}

export const PREVIEW_DEVICES = {
  phone: { width: 390, height: 844, insets: { top: 47, bottom: 34 } },
  smallPhone: { width: 320, height: 568, insets: { top: 20 } },
  largeText: { width: 320, height: 568, insets: { top: 20 }, fontScale: 2 },
  landscape: { width: 844, height: 390, insets: { left: 47, right: 47, bottom: 21 } },
  tablet: { width: 820, height: 1180, insets: { top: 24, bottom: 20 } },
  wideTablet: { width: 1280, height: 800, insets: { top: 24, bottom: 20 } },
  flipLaptop: { width: 412, height: 915, insets: { top: 32, bottom: 16 }, isFolded: true },
  bookLaptop: { width: 840, height: 750, insets: { top: 32, bottom: 16 }, isFolded: true },
} satisfies Record<string, PreviewDevice>;
