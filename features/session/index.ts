export * from './keepAwakeSync';
export * from './reconcileSession';
export * from './sessionLifecycle';
export * from './sessionRepository';
export * from './sessionRules';
export * from './sessionStore';
