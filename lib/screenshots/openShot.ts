// From a picked file to its tiles as small JPEGs, so that only one screenshot is ever in memory.
import { longEdgeOf, type Rect, type Size } from '@/lib/canvas/geometry';
import type { Bytes } from '@/lib/device/fileStore';
import type { Pixels } from '@/lib/photo/codec';
import { namingFile, readPhotoFile } from '@/lib/photo/header';
import { photoCodec } from '@/lib/photo/photoCodec';
import type { PickedPhoto } from '@/lib/photo/picked';

import { AVATAR_CORNERS, cutOut, paintOut, scaledRect, shrunk, TILE_INSET } from './cutting';
import { isWhole } from './find/cells';
import type { Refusal } from './find/grid';
import { type Sample, sampleOf } from './likeness';
import { readingSizeOf, readShot, type Shot, type Sighting } from './readShot';

export type Cutting = Size & { jpeg: Bytes };

/** Only a whole tile is cut. */
export type CutTile = Sighting & { cutting?: Cutting };
export type OpenedShot = Shot<CutTile> & { avatar?: { cutting: Cutting; sample: Sample } };

/** Twice the reading size keeps every pixel of a phone's screen. */
const CUTTING_SCALE = 2;
/** A scrolling screenshot of some twenty rows. A longer one is cut smaller. */
const MOST_PIXELS = 12e6;
const AVATAR_INSET = 0.02;

async function cut(pixels: Pixels, rect: Rect, inset: number): Promise<Cutting> {
  const piece = cutOut(pixels, shrunk(rect, inset));
  return { width: piece.width, height: piece.height, jpeg: await photoCodec.encode(piece) };
}

async function decode(picked: PickedPhoto) {
  const { photo, undecodable } = await readPhotoFile(picked);
  const reading = longEdgeOf(readingSizeOf(photo));
  const most = longEdgeOf(photo) * Math.sqrt(MOST_PIXELS / (photo.width * photo.height));
  const edges = [reading, reading * CUTTING_SCALE].map((edge) => Math.floor(Math.min(edge, most)));
  const [small, large] = (await photoCodec.pixels(photo, edges).catch(namingFile(picked))) ?? [];
  if (!small || !large) throw undecodable;
  return { small, large };
}

export async function openShot(picked: PickedPhoto): Promise<OpenedShot | Refusal> {
  const { small, large } = await decode(picked);
  const shot = readShot(small);
  if (typeof shot === 'string') return shot;
  const enlarged = (rect: Rect) => scaledRect(rect, large.width / small.width);

  const tiles = shot.tiles.map(async (tile): Promise<CutTile> => {
    if (!isWhole(tile)) return tile;
    if (tile.corner) paintOut(large, enlarged(tile.corner.box));
    return { ...tile, cutting: await cut(large, enlarged(tile.rect), TILE_INSET) };
  });
  async function cutAvatar(square: Rect) {
    const sample = sampleOf(small, shrunk(shrunk(square, AVATAR_INSET), AVATAR_CORNERS));
    return { sample, cutting: await cut(large, enlarged(square), AVATAR_INSET) };
  }
  const [avatar, ...cutTiles] = await Promise.all([
    shot.avatar && cutAvatar(shot.avatar),
    ...tiles,
  ]);
  return { isTop: shot.isTop, tiles: cutTiles, avatar };
}
