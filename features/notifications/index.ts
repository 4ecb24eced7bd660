export * from './notificationSync';
export * from './permissionPrompts';
export * from './permissionStore';
export * from './strings';
