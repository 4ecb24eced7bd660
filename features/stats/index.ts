export * from './components/StatsScreen';
export * from './loadFocusStats';
