import type { ImageJob } from '../toolkit';
import { BED_IMAGE } from './bed';
import { CAUSTICS_IMAGE } from './caustics';

export const WATER_IMAGES: ImageJob[] = [BED_IMAGE, CAUSTICS_IMAGE];
