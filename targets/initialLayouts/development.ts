// The native build evaluates this file to embed the layouts that show before the first launch.
import { APP_VARIANTS } from '../../shared/constants/appVariants';
import { registerWidgets } from '../registerWidgets';

registerWidgets(APP_VARIANTS.development.schemes[0]);
