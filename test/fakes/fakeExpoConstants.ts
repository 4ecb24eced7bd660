import { APP_VARIANTS } from '@/shared/constants/appVariants';

const { default: actualConstants, ...otherExports } = jest.requireActual('expo-constants');

module.exports = {
  ...otherExports,
  __esModule: true,
  default: { ...actualConstants, expoConfig: { scheme: APP_VARIANTS.release.schemes } },
};
