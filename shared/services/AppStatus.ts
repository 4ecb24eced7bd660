/** Only iOS has `inactive`: the app is visible under Control Center, an alert or the app switcher. */
export type AppStatus = 'active' | 'inactive' | 'background';
