'worklet';

import {
  MAX_REFRACTING_RIPPLES,
  RIPPLE_BAND_WIDTH,
  RIPPLE_WAVE_NUMBER,
} from '../simulation/ripples';
import type { SkiaBindings, WaterEffects } from './types';

/** The same wave as `getRippleSlope`, so that the bed and the koi bend together. */
const RIPPLE_SOURCE = `
  for (int index = 0; index < ${MAX_REFRACTING_RIPPLES}; index++) {
    float2 fromCenter = position - ripples[index].xy;
    float centerDistance = length(fromCenter) + 0.01;
    float bandOffset = centerDistance - ripples[index].z;
    float envelope = (1.0 - abs(bandOffset) / float(${RIPPLE_BAND_WIDTH})) * ripples[index].w;
    if (envelope > 0.0) {
      float slope = sin(bandOffset * ${RIPPLE_WAVE_NUMBER}) * envelope;
      float2 gradient = fromCenter * (slope / centerDistance);
      refraction += gradient * RIPPLE_REFRACTION;
      highlight += slope * RIPPLE_HIGHLIGHT - (gradient.x + gradient.y) * RIPPLE_SIDE_LIGHT;
    }
  }`;

function createWaterSource(hasRipples: boolean): string {
  return `
  uniform shader bed;
  uniform shader caustics;
  uniform float3 bedTransform;    // pixels per unit, then the pixel offset
  uniform float2 swellPhase;
  uniform float4 causticDrift;    // the pixel offsets of the two caustic layers
  uniform float causticStrength;
  uniform float3x3 lightMatrix;
  uniform float3 lightOffset;
  uniform float3 skyColor;
  uniform float2 skyFalloff;
  ${hasRipples ? `uniform float4 ripples[${MAX_REFRACTING_RIPPLES}]; // center, radius, amplitude` : ''}

  const float2 SWELL_WAVE_NUMBER = float2(0.034, 0.027);
  const float SWELL_REFRACTION = 2.4;
  const float RIPPLE_REFRACTION = 11.0;
  const float RIPPLE_HIGHLIGHT = 0.07;
  const float RIPPLE_SIDE_LIGHT = 0.045;
  const float3 CAUSTIC_COLOR = float3(0.34, 0.36, 0.26);

  half4 main(float2 position) {
    float2 refraction = sin(position.yx * SWELL_WAVE_NUMBER + swellPhase) * SWELL_REFRACTION;
    float highlight = 0.0;
    ${hasRipples ? RIPPLE_SOURCE : ''}
    float3 color = bed.eval((position + refraction) * bedTransform.x + bedTransform.yz).rgb;

    // Two layers drift apart, and are brightest where they cross and where the bed is shallow.
    float2 causticPosition = position + refraction * 2.5;
    float first = caustics.eval(causticPosition * 1.15 + causticDrift.xy).r;
    float second = caustics.eval(causticPosition.yx * 0.85 + causticDrift.zw).r;
    float caustic = (first * (0.55 + 1.4 * second) + second * 0.22) * (0.4 + 1.5 * color.r);
    color += CAUSTIC_COLOR * (caustic * causticStrength) + highlight;

    float sky = saturate(1.0 - dot(position, skyFalloff));
    return half4(saturate(color * lightMatrix + lightOffset + skyColor * (sky * sky)), 1.0);
  }`;
}

export function compileWaterEffects(skia: SkiaBindings): WaterEffects {
  const calm = skia.Skia.RuntimeEffect.Make(createWaterSource(false));
  const rippled = skia.Skia.RuntimeEffect.Make(createWaterSource(true));
  if (!calm || !rippled) throw new Error('The water shader failed to compile.');
  return { calm, rippled };
}
