import { type Coords, GridLayer } from 'leaflet';

import type { MapColors } from '@/constants/map';

// The pattern is a seeded k-d partition of the Web Mercator plane: each split is a street, so a
// street keeps its position at every zoom. Lengths are in pixels of the zoom being drawn.

const TILE_SIZE = 256;
/** Covers a rotated tile and the widest street that can reach into it. */
const TILE_REACH = 170;
const ROTATION_RADIANS = -0.13;
const MAX_BLOCK_SIZE = 84;
const PARK_PROBABILITY = 0.055;
/** At and above this zoom, the set of parks no longer changes. */
const CITY_ZOOM = 14;
/** The distance between two rivers of each scale, at `CITY_ZOOM`. */
const RIVER_SPACINGS = [1000, 16_000, 256_000, 4_096_000];
const MIN_RIVER_SPACING = 400;

type Interval = readonly [start: number, end: number];

interface Tile {
  context: CanvasRenderingContext2D;
  colors: MapColors;
  /** The size of one `CITY_ZOOM` pixel. */
  scale: number;
  /** The position of the world's origin relative to the tile's centre, in rotated coordinates. */
  originX: number;
  originY: number;
}

function hashSeed(seed: number): number {
  const mixed = Math.imul(seed ^ (seed >>> 16), 0x45d9f3b);
  return Math.imul(mixed ^ (mixed >>> 16), 0x45d9f3b) >>> 0;
}

const getRandomFraction = (seed: number) => hashSeed(seed) / 2 ** 32;

const isOutsideTile = ([start, end]: Interval) => end < -TILE_REACH || start > TILE_REACH;

/** Canvas coordinates are single-precision, so distant edges are clamped before drawing. */
function fillArea({ context }: Tile, color: string, horizontal: Interval, vertical: Interval) {
  const clamp = (value: number) => Math.min(Math.max(value, -TILE_REACH), TILE_REACH);
  const [left, top] = [clamp(horizontal[0]), clamp(vertical[0])];
  context.fillStyle = color;
  context.fillRect(left, top, clamp(horizontal[1]) - left, clamp(vertical[1]) - top);
}

function drawBlock(
  tile: Tile,
  horizontal: Interval,
  vertical: Interval,
  seed: number,
  canBePark = true,
) {
  if (isOutsideTile(horizontal) || isOutsideTile(vertical)) return;
  const width = horizontal[1] - horizontal[0];
  const size = Math.max(width, vertical[1] - vertical[0]);
  const isParkSized = size < MAX_BLOCK_SIZE * Math.max(tile.scale, 1);
  if (canBePark && isParkSized && getRandomFraction(seed + 3) < PARK_PROBABILITY) {
    fillArea(tile, tile.colors.park, horizontal, vertical);
    return;
  }
  if (size < MAX_BLOCK_SIZE * Math.max(tile.scale / 4, 1)) return;

  const isWide = size === width;
  const [start, end] = isWide ? horizontal : vertical;
  const getArea = (interval: Interval): [Interval, Interval] =>
    isWide ? [interval, vertical] : [horizontal, interval];
  const split = start + size * (0.38 + 0.24 * getRandomFraction(seed));
  drawBlock(tile, ...getArea([start, split]), hashSeed(seed + 1), !isParkSized);
  drawBlock(tile, ...getArea([split, end]), hashSeed(seed + 2), !isParkSized);
  const halfWidth = Math.min(Math.sqrt(size) / 6.5, 4.5 * Math.max(Math.sqrt(tile.scale) / 2, 1));
  fillArea(tile, tile.colors.street, ...getArea([split - halfWidth, split + halfWidth]));
}

function drawRivers({ context, colors, originX, originY }: Tile, spacing: number) {
  const riverIndex = Math.round(-originY / spacing);
  context.beginPath();
  for (let x = -2 * TILE_REACH; x <= 2 * TILE_REACH; x += 4) {
    const phase = (x - originX) / spacing + riverIndex;
    const meander = 0.14 * Math.sin(phase * 4.1) + 0.025 * Math.sin(phase * 15.7);
    context.lineTo(x, originY + (riverIndex + meander) * spacing);
  }
  context.strokeStyle = colors.water;
  context.lineWidth = Math.min(spacing / 32, 140);
  context.stroke();
}

function drawTile({ x, y, z }: Coords, colors: MapColors): HTMLCanvasElement {
  const canvas = document.createElement('canvas');
  canvas.width = canvas.height = TILE_SIZE * 2;
  const context = canvas.getContext('2d');
  if (!context) return canvas;
  context.setTransform(2, 0, 0, 2, TILE_SIZE, TILE_SIZE);
  context.rotate(ROTATION_RADIANS);

  const [centerX, centerY] = [(x + 0.5) * TILE_SIZE, (y + 0.5) * TILE_SIZE];
  const [cosine, sine] = [Math.cos(ROTATION_RADIANS), Math.sin(ROTATION_RADIANS)];
  const originX = -centerX * cosine - centerY * sine;
  const originY = centerX * sine - centerY * cosine;
  const tile = { context, colors, scale: 2 ** (z - CITY_ZOOM), originX, originY };
  const extent = 4 * TILE_SIZE * 2 ** z;
  drawBlock(tile, [originX - extent, originX + extent], [originY - extent, originY + extent], 1);
  RIVER_SPACINGS.map((spacing) => spacing * tile.scale)
    .filter((spacing) => spacing >= MIN_RIVER_SPACING)
    .forEach((spacing) => drawRivers(tile, spacing));
  return canvas;
}

/** Draws fictional streets, parks and rivers on transparent tiles. Makes no network request. */
export class StreetPatternLayer extends GridLayer {
  constructor(private readonly colors: MapColors) {
    super({ tileSize: TILE_SIZE, updateWhenIdle: false });
  }

  protected override createTile(coordinates: Coords): HTMLElement {
    return drawTile(coordinates, this.colors);
  }
}
