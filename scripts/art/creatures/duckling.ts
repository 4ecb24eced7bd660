import {
  createArc,
  createRange,
  createTaperedOutline,
  defineAnchoredSprite,
  fillShape,
  type PaintContext,
  parseOutline,
  parseSymmetricOutline,
  samplePolyline,
} from '../toolkit';
import { type BodyPartStyle, paintBodyPart, paintBothSides, paintEye, paintGlaze } from './anatomy';
import { paintBill } from './duck';

const DOWN: BodyPartStyle = {
  fill: '#FFE468',
  edgeColor: '#F0AE2C',
  edgeWidth: 2.6,
  edgeOpacity: 0.55,
  outlineWidth: 0,
  texture: 0.2,
};
const FLUFF = {
  count: 150,
  length: 1.1,
  widths: [0.6, 0.4, 0],
  color: '#FBD85C',
  sweep: 0.5,
  opacity: 0.6,
};

function paintFluffyPart(context: PaintContext, notation: string, style: BodyPartStyle): void {
  const { canvas, random } = context;
  const outline = parseSymmetricOutline(notation);
  for (const fraction of createRange(FLUFF.count)) {
    const { point, angle } = samplePolyline(outline, fraction);
    const direction =
      angle - Math.PI / 2 + Math.sign(point[1]) * FLUFF.sweep + random.jitter(FLUFF.sweep);
    const strand = createArc(point, direction, FLUFF.length * random.between(0.4, 1));
    fillShape(canvas, createTaperedOutline(strand, FLUFF.widths), FLUFF.color, FLUFF);
  }
  paintBodyPart(context, outline, style);
}

function paintDuckling(context: PaintContext): void {
  const { canvas } = context;
  paintFluffyPart(context, '5,0 3,4.6 -2.5,6.8 -8,5.4 -11.5,2 -13.6,0', DOWN);
  paintGlaze(canvas, [-5, 0], [5, 2.4], '#FFF3A8');
  paintBothSides(canvas, () =>
    paintBodyPart(context, parseOutline('0,4.8 -2,7.2 -5.5,8.2 -8.4,7.8 -6.2,5 -3,3.6'), {
      ...DOWN,
      fill: { from: [0, 4], to: [-8, 8], colors: ['#FFE05E', '#FFF0A0'] },
      edgeWidth: 0.8,
      shadow: { color: '#D98A1CB3', blur: 0.8 },
    }),
  );
  paintFluffyPart(context, '10.8,0 9.6,3.4 5.8,5.1 2.2,3.7 0.8,0', {
    ...DOWN,
    fill: '#FFEA7C',
    edgeWidth: 1.6,
    shadow: { color: '#C87414E6', blur: 1.5 },
  });
  paintGlaze(canvas, [5.5, -0.3], [2.8, 2.2], '#FFF8C4');
  paintBill(context, { position: [10.5, 0], scale: [0.32, 0.55] }, [
    '#F58A3A',
    '#FFA850',
    '#C85E20',
  ]);
  paintBothSides(canvas, () => {
    paintGlaze(canvas, [5.8, 4.1], [1.4, 0.9], '#FFA86099');
    paintEye(canvas, {
      center: [7.9, 3.1],
      radius: [0.9, 0.75],
      rotation: -0.6,
      irisColor: '#E8B440',
    });
  });
}

export const DUCKLING = defineAnchoredSprite({
  name: 'duckling',
  width: 30,
  height: 20,
  shadow: { blur: 2 },
  paint: paintDuckling,
});
