export * from './activitySync';
export * from './snapshotSync';
