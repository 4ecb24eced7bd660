import {
  BlendMode,
  FilterMode,
  MipmapMode,
  Skia,
  TileMode,
  VertexMode,
} from '@shopify/react-native-skia';

import type { SkiaBindings } from '../worklets/drawing/types';

export const SKIA_BINDINGS: SkiaBindings = {
  Skia,
  BlendMode,
  FilterMode,
  MipmapMode,
  TileMode,
  VertexMode,
};
