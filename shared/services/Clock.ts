export interface LocaleSettings {
  /** A BCP 47 tag, such as `en-GB`. */
  languageTag: string;
  /** An IANA name. Undefined selects the JavaScript runtime's zone. */
  timeZone: string | undefined;
  /** Undefined selects the language's convention. */
  hourCycle: 'h12' | 'h23' | undefined;
}

export interface Clock {
  /** Epoch milliseconds. The user can move this clock in either direction. */
  getTimeMs(): number;
  getLocaleSettings(): LocaleSettings;
}
