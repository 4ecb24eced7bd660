import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { AlphaType, ColorType, Skia, type SkImage } from '@shopify/react-native-skia';

import atlasFrames from '@/assets/art/atlas.json';
import { COLLECTIBLE_IDS } from '@/features/pond/catalogue';
import { ART_DIRECTORY } from '@/scripts/art/stills/readTextureFile';

type Rectangle = { x: number; y: number; width: number; height: number };

const BYTES_PER_MEGABYTE = 1_000_000;
const GUTTER_PIXELS = 4;
const BYTES_PER_PIXEL = 4;
const RED_CHANNEL = 0;
const ALPHA_CHANNEL = 3;
const MAX_INVISIBLE_ALPHA = 12;
const MAX_MEAN_SEAM_DIFFERENCE = 8;

function decodeImage(fileName: string): SkImage {
  const bytes = new Uint8Array(readFileSync(path.join(ART_DIRECTORY, fileName)));
  const image = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(bytes));
  if (!image) throw new Error(`Cannot decode ${fileName}.`);
  return image;
}

function readChannel(image: SkImage, area: Rectangle, channelIndex: number): number[] {
  const { x, y, width, height } = area;
  const format = { alphaType: AlphaType.Unpremul, colorType: ColorType.RGBA_8888 };
  const pixels = image.readPixels(x, y, { width, height, ...format });
  if (!pixels) throw new Error(`Cannot read the pixels at ${JSON.stringify(area)}.`);
  return [...pixels].filter((_, index) => index % BYTES_PER_PIXEL === channelIndex);
}

function getEdges({ x, y, width, height }: Rectangle): Record<string, Rectangle> {
  return {
    top: { x, y, width, height: 1 },
    bottom: { x, y: y + height - 1, width, height: 1 },
    left: { x, y, width: 1, height },
    right: { x: x + width - 1, y, width: 1, height },
  };
}

function isWithinGutter(first: Rectangle, second: Rectangle): boolean {
  return (
    first.x < second.x + second.width + GUTTER_PIXELS &&
    second.x < first.x + first.width + GUTTER_PIXELS &&
    first.y < second.y + second.height + GUTTER_PIXELS &&
    second.y < first.y + first.height + GUTTER_PIXELS
  );
}

test('the art files total at most 8 MB', () => {
  const byteCount = readdirSync(ART_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .map((fileName) => statSync(path.join(ART_DIRECTORY, fileName)))
    .filter((stats) => stats.isFile())
    .reduce((sum, stats) => sum + stats.size, 0);

  expect(byteCount).toBeLessThanOrEqual(8 * BYTES_PER_MEGABYTE);
});

test('the pond and garden textures decode to at most 48 MB', () => {
  const byteCount = ['atlas.webp', 'bed.webp', 'caustics.webp', 'garden.webp']
    .map(decodeImage)
    .reduce((sum, image) => sum + image.width() * image.height() * BYTES_PER_PIXEL, 0);

  expect(byteCount).toBeLessThanOrEqual(48 * BYTES_PER_MEGABYTE);
});

test.each(COLLECTIBLE_IDS)('%s has a 600x480 Collection tile', (collectibleId) => {
  const tile = decodeImage(`collection/${collectibleId}.webp`);

  expect([tile.width(), tile.height()]).toEqual([600, 480]);
});

test.each([
  ['left', 'right'],
  ['top', 'bottom'],
])('the caustics tile has no seam between its %s and %s edges', (firstEdge, secondEdge) => {
  const image = decodeImage('caustics.webp');
  const edges = getEdges({ x: 0, y: 0, width: image.width(), height: image.height() });
  const firstLevels = readChannel(image, edges[firstEdge], RED_CHANNEL);
  const secondLevels = readChannel(image, edges[secondEdge], RED_CHANNEL);

  const totalDifference = firstLevels.reduce(
    (sum, level, index) => sum + Math.abs(level - secondLevels[index]),
    0,
  );

  expect(totalDifference / firstLevels.length).toBeLessThan(MAX_MEAN_SEAM_DIFFERENCE);
});

describe('the atlas', () => {
  const frames = Object.entries(atlasFrames);
  const atlas = decodeImage('atlas.webp').makeNonTextureImage();

  test('contains every frame', () => {
    const outsideFrames = frames.filter(
      ([, { x, y, width, height }]) => x + width > atlas.width() || y + height > atlas.height(),
    );

    expect(outsideFrames).toEqual([]);
  });

  test('keeps a gutter between frames', () => {
    const framesWithoutGutter = frames.filter(([, frame], index) =>
      frames.slice(index + 1).some(([, other]) => isWithinGutter(frame, other)),
    );

    expect(framesWithoutGutter).toEqual([]);
  });

  test.each([
    ['bankTopLeft', ['top', 'left']],
    ['bankBottomRight', ['bottom', 'right']],
    ['bankBottomLeft', ['bottom', 'left']],
    ['mapleBough', ['right']],
    ['cherryBough', ['left']],
    ['wisteria', ['top']],
    ['waterIris', []],
    ['cattails', []],
    ['baskingStone', []],
  ] as const)('crops %s only at its off-screen edges %j', (name, expectedEdges) => {
    const croppedEdges = Object.entries(getEdges(atlasFrames[name]))
      .filter(
        ([, edge]) => Math.max(...readChannel(atlas, edge, ALPHA_CHANNEL)) > MAX_INVISIBLE_ALPHA,
      )
      .map(([edgeName]) => edgeName);

    expect(croppedEdges).toEqual(expectedEdges);
  });
});
