export const SECOND_MS = 1000;
export const MINUTE_SECONDS = 60;
export const MINUTE_MS = MINUTE_SECONDS * SECOND_MS;
export const HOUR_MINUTES = 60;
