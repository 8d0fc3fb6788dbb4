// How the format 1 release laid out each shape of composition. The upgrade is held to it.
const HEIGHTS = { '1:1': 1080, '4:5': 1350, '3:4': 1440 };
const GRIDS = { '2h': [2, 1], '2v': [1, 2], 3: [3, 1], 4: [2, 2], 6: [3, 2], 9: [3, 3] };
const CENTRED = { cropX: 0.5, cropY: 0.5, cropScale: 1 };

const turned = ({ width, height }, quarterTurns) =>
  quarterTurns % 2 ? [height, width] : [width, height];

function photoMark(photo, box, file = photo.media) {
  const { quarterTurns, flipped } = photo;
  const [across, down] = turned(file, quarterTurns);
  const scale =
    Math[photo.fit === 'fill' ? 'max' : 'min'](box.width / across, box.height / down) *
    photo.cropScale;
  function along(start, room, length, share) {
    const exact = start + (room - length) * share;
    const from = Math.round(exact);
    const whole = Math.max(1, Math.round(exact + length) - from);
    const shownFrom = Math.max(from, start);
    return [from, whole, shownFrom, Math.max(0, Math.min(from + whole, start + room) - shownFrom)];
  }
  const [x, width, clipX, clipWidth] = along(box.x, box.width, across * scale, photo.cropX);
  const [y, height, clipY, clipHeight] = along(box.y, box.height, down * scale, photo.cropY);
  const clip = { x: clipX, y: clipY, width: clipWidth, height: clipHeight };
  return { kind: 'photo', file, rect: { x, y, width, height }, clip, quarterTurns, flipped };
}

function spans(length, count, gutter) {
  const cell = (length - (count + 1) * gutter) / count;
  return Array.from({ length: count }, (_, index) => [
    (index + 1) * gutter + Math.round(index * cell),
    Math.round((index + 1) * cell) - Math.round(index * cell),
  ]);
}

/** One scene for each run of slides. */
export function formatOneScenes(old) {
  const { layout, photo, bgColor, radiusPx: radius } = old;
  const ownHeight = ([across, down]) =>
    Math.min(1440, Math.max(566, Math.round((1080 * down) / across)));
  const height = HEIGHTS[old.ratio] ?? ownHeight(turned(photo.media, photo.quarterTurns));
  const size = { width: 1080 * (old.sliceCount ?? 1), height };
  const whole = { x: 0, y: 0, ...size };
  const texts = (old.textLayers ?? []).map(({ id, x, y, ...style }) => ({
    ...style,
    kind: 'text',
    maxWidth: 972,
    at: { x: x * 1080, y: y * height },
    anchor: { x: 0.5, y: 0.5 },
  }));
  const scene = (...marks) => ({ ...size, background: bgColor, marks: [...marks, ...texts] });

  if (layout === 'photo') return [scene(photoMark(photo, whole))];
  if (layout === 'slice') {
    const isCopy = old.original.sha256 === photo.media.sha256;
    const strip = scene(photoMark(photo, whole, isCopy ? photo.media : old.original));
    const uncropped = {
      layout: 'photo',
      ratio: old.ratio,
      bgColor,
      photo: { ...photo, ...CENTRED, fit: 'fit' },
    };
    const [extra] = formatOneScenes(uncropped);
    return { none: [strip], first: [extra, strip], last: [strip, extra] }[old.wholePhotoSlide];
  }
  if (layout === 'frame') {
    const { paddingPx: pad, footPx } = old;
    const box = { x: pad, y: pad, width: 1080 - 2 * pad, height: height - 2 * pad - footPx };
    const blur = { ...photoMark({ ...photo, ...CENTRED, fit: 'fill' }, whole), isBlurred: true };
    return [scene(...(old.bgBlur ? [blur] : []), { ...photoMark(photo, box), radius })];
  }
  const [columns, rows] = GRIDS[layout];
  const cells = spans(height, rows, old.borderPx)
    .flatMap(([y, down]) =>
      spans(1080, columns, old.borderPx).map(([x, width]) => ({ x, y, width, height: down })),
    )
    .flatMap((rect, index) => [
      { kind: 'fill', rect, color: bgColor },
      ...(old.cells[index] ? [photoMark(old.cells[index], rect)] : []),
      { kind: 'corners', rect, radius, color: old.borderColor },
    ]);
  return [scene({ kind: 'fill', rect: whole, color: old.borderColor }, ...cells)];
}

export const withoutLayerIds = (scene) => ({
  ...scene,
  marks: scene.marks.map(({ layerId, ...mark }) => mark),
});
