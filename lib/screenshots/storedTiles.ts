// Tiles and avatars as stored pictures.
import type { Media } from '@/lib/canvas/composition';
import { longEdgeOf, rectOf, tileWindow } from '@/lib/canvas/geometry';
import { readMedia, saveMedia } from '@/lib/media/mediaFiles';
import { photoCodec } from '@/lib/photo/photoCodec';

import { AVATAR_CORNERS, paintOut, scaledRect, shrunk, TILE_INSET, USUAL_BADGE } from './cutting';
import { sampleOf } from './likeness';
import type { Cutting } from './openShot';

/** About a tile's width in a screenshot as it is read, so that both samples are equally sharp. */
const SAMPLED_WIDTH = 216;

export const saveCutting = ({ jpeg, ...size }: Cutting) =>
  saveMedia(jpeg, { ...size, format: 'jpg' });

/** Undefined if the picture is missing or damaged. */
async function pixelsOf(media: Media, scale: number) {
  const bytes = await readMedia(media);
  const longEdge = Math.round(longEdgeOf(media) * scale);
  const file = bytes && { ...media, bytes, type: media.format };
  return (file && (await photoCodec.pixels(file, [longEdge])))?.[0];
}

/** What a post's tile shows. One that was cut from a screenshot has lost its outermost pixels. */
export async function sampleOfTile(cover: Media, isCut: boolean) {
  const pixels = await pixelsOf(cover, SAMPLED_WIDTH / tileWindow(cover).width);
  return (
    pixels && sampleOf(pixels, isCut ? shrunk(rectOf(pixels), -TILE_INSET) : tileWindow(pixels))
  );
}

export async function sampleOfAvatar(avatar: Media) {
  const pixels = await pixelsOf(avatar, SAMPLED_WIDTH / avatar.width);
  return pixels && sampleOf(pixels, shrunk(rectOf(pixels), AVATAR_CORNERS));
}

/** For a tile whose badge was not found, and so is still in the picture. */
export async function withoutBadge(tile: Media) {
  const pixels = await pixelsOf(tile, 1);
  if (!pixels) throw new Error('A tile couldn’t be opened. Pick the screenshots again.');
  paintOut(pixels, scaledRect(USUAL_BADGE, pixels.width));
  return saveCutting({ ...tile, jpeg: await photoCodec.encode(pixels) });
}
