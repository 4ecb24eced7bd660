import type { ConfigPlugin } from 'expo/config-plugins';

import type { AppVariantName } from '../shared/constants/appVariants';

export type VariantPlugin = ConfigPlugin<AppVariantName>;
