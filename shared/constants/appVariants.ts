/** The development variant installs beside the release build and shares nothing with it. */
export const APP_VARIANTS = {
  release: {
    name: 'Stillpond',
    applicationId: 'app.stillpond',
    // Links that the app creates use the first scheme, because any app can claim `app`.
    schemes: ['stillpond', 'app'],
  },
  development: {
    name: 'Stillpond Dev',
    applicationId: 'app.stillpond.dev',
    schemes: ['stillpond-dev'],
  },
};

export type AppVariantName = keyof typeof APP_VARIANTS;
