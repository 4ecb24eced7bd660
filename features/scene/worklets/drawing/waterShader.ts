'worklet';

import type { SkiaBindings, WaterEffects } from './types';
import {
  MAX_REFRACTING_RIPPLES,
  RIPPLE_BAND_WIDTH,
  RIPPLE_WAVE_NUMBER,
} from '../simulation/ripples';

const RIPPLE_DECLARATIONS = `
  uniform float4 ripples[${MAX_REFRACTING_RIPPLES}]; // center, radius, amplitude
  const float RIPPLE_REFRACTION = 13.0;
  const float2 RIPPLE_SIDE_LIGHT = float2(-0.1, -0.14);
  const float RIPPLE_CREST_LIGHT = 0.3;`;

/** The same wave as `getRippleSlope`, so that the bed and the koi bend together. */
const RIPPLE_STATEMENTS = `
  float3 waves = float3(0.0); // the gradient of the surface, then the sum of the slopes
  for (int index = 0; index < ${MAX_REFRACTING_RIPPLES}; index++) {
    float4 ripple = ripples[index];
    float2 fromCenter = position - ripple.xy;
    float centerDistance = length(fromCenter) + 0.01;
    float bandOffset = centerDistance - ripple.z;
    float envelope = max(1.0 - abs(bandOffset) * ${1 / RIPPLE_BAND_WIDTH}, 0.0) * ripple.w;
    waves += float3(fromCenter / centerDistance, 1.0) * (sin(bandOffset * ${RIPPLE_WAVE_NUMBER}) * envelope);
  }
  position += waves.xy * RIPPLE_REFRACTION;
  float highlight = dot(waves, float3(RIPPLE_SIDE_LIGHT, RIPPLE_CREST_LIGHT));`;

function createWaterSource(hasRipples: boolean): string {
  return `
  uniform shader bed;      // in scene units
  uniform shader caustics; // in tiles
  uniform float2 swellPhase;
  uniform float2 causticDrift;
  uniform float4 causticGain;
  ${hasRipples ? RIPPLE_DECLARATIONS : ''}

  const float2 SWELL_WAVE_NUMBER = float2(0.043, 0.033);
  const float SWELL_REFRACTION = 3.4;
  const float CAUSTIC_TILES_PER_UNIT = 1.0 / 330.0;

  half4 main(float2 position) {
    ${hasRipples ? RIPPLE_STATEMENTS : ''}
    position += sin(position.yx * SWELL_WAVE_NUMBER + swellPhase) * SWELL_REFRACTION;
    // On the CPU, wrapping with fract() costs a third of what a repeating sampler does.
    return bed.eval(position) * (
      caustics.eval(fract(position * CAUSTIC_TILES_PER_UNIT + causticDrift)) * causticGain
      + ${hasRipples ? 'float4(float3(1.0 + highlight), 1.0)' : '1.0'});
  }`;
}

export function compileWaterEffects(skia: SkiaBindings): WaterEffects {
  const calm = skia.Skia.RuntimeEffect.Make(createWaterSource(false));
  const rippled = skia.Skia.RuntimeEffect.Make(createWaterSource(true));
  if (!calm || !rippled) throw new Error('The water shader failed to compile.');
  return { calm, rippled };
}
