import type { ActivityHost } from '../ActivityHost';

export function createDeviceActivityHost(): ActivityHost;
