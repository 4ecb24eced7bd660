export * from './linkHandling';
export * from './useLinkNavigation';
