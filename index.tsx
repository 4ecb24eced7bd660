import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { recoverSessionInBackground } from '@/features/startup';
import { registerBackgroundTask } from '@/shared/services/device/backgroundTask';
import { createDeviceServices } from '@/shared/services/device/createDeviceServices';

import { createApp } from './App';

const services = createDeviceServices();
registerBackgroundTask(() => recoverSessionInBackground(services), services.logError);
registerRootComponent(createApp(services));
