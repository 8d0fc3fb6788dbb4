import {
  type Anatomy,
  CutOffError,
  damaged,
  joined,
  numberAt,
  numberBytes,
  textAt,
  textBytes,
} from './anatomy';
import { bareExif } from './exif';
import { isRestart, lengthOfScan } from './jpegScan';

const [START, END, SCAN, HUFFMAN, RESTART_INTERVAL] = [0xd8, 0xd9, 0xda, 0xc4, 0xdd];
const SEQUENTIAL_FRAMES = [0xc0, 0xc1];
/** This marker and all above it hold applications' data and comments. */
const FIRST_APPLICATION = 0xe0;
const JFIF = { marker: 0xe0, label: 'JFIF\0' };
const EXIF = { marker: 0xe1, label: 'Exif\0' };
const ICC = { marker: 0xe2, label: 'ICC_PROFILE\0' };
const ADOBE = { marker: 0xee, label: 'Adobe' };

interface Segment {
  marker: number;
  body: Uint8Array;
  /** What follows a scan's header. */
  data?: Uint8Array;
}

const isA = ({ marker, label }: typeof JFIF, segment: Segment) =>
  segment.marker === marker && textAt(segment.body, 0, label.length) === label;

/** Samsung's trailer ends in an index, which says how far back each of its blocks starts. */
function beforeSamsungTrailer(file: Uint8Array) {
  if (textAt(file, file.length - 4) !== 'SEFT') return file;
  const end = file.length - 8;
  const index = end - numberAt(file, end, 4, true);
  if (index < 0 || textAt(file, index) !== 'SEFH') return file;
  let start = index;
  for (let at = index + 12; at + 12 <= end; at += 12) {
    start = Math.min(start, index - numberAt(file, at + 4, 4, true));
  }
  return start > 0 ? file.subarray(0, start) : file;
}

/** Passes over scan data, padding and stray bytes. */
function nextMarker(bytes: Uint8Array, from: number) {
  for (let at = bytes.indexOf(0xff, from); at >= 0; at = bytes.indexOf(0xff, at + 1)) {
    const marker = bytes[at + 1];
    if (marker && marker !== 0xff && !isRestart(marker)) return at;
  }
  return bytes.length;
}

function segmentsOf(bytes: Uint8Array) {
  const segments: Segment[] = [];
  let hasScan = false;
  let at = nextMarker(bytes, 2);
  while (at + 4 <= bytes.length && bytes[at + 1] !== END) {
    const marker = numberAt(bytes, at + 1, 1);
    const end = at + 2 + numberAt(bytes, at + 2, 2);
    // A trailer is full of bytes that look like markers.
    const isStray = marker < 0xc0 || marker === START || (marker !== SCAN && bytes[end] !== 0xff);
    if (hasScan && isStray) break;
    const next = nextMarker(bytes, end);
    const data = marker === SCAN ? bytes.subarray(end, next) : undefined;
    segments.push({ marker, body: bytes.subarray(at + 4, end), data });
    hasScan ||= marker === SCAN;
    at = next;
  }
  if (!hasScan) throw bytes[at + 1] === END ? damaged() : new CutOffError();
  return { segments, hasEnd: bytes[at + 1] === END };
}

/** The segments up to the picture's last block, or null if it has several scans. */
function toLastBlock(all: Segment[]) {
  const segments = all.slice(
    0,
    all.findIndex(({ data }) => data),
  );
  const scan = all[segments.length];
  const bodies = (...markers: number[]) =>
    segments.filter(({ marker }) => markers.includes(marker)).map(({ body }) => body);
  const [frame] = bodies(...SEQUENTIAL_FRAMES);
  if (!scan?.data || !frame || scan.body[0] !== frame[5]) return null;
  const interval = bodies(RESTART_INTERVAL).at(-1);
  const length = lengthOfScan({
    frame,
    header: scan.body,
    huffmanTables: bodies(HUFFMAN),
    restartInterval: interval ? numberAt(interval, 0, 2) : 0,
    data: scan.data,
  });
  return [...segments, { ...scan, data: scan.data.subarray(0, length) }];
}

const piecesOf = ({ marker, body, data }: Segment) => [
  Uint8Array.of(0xff, marker),
  numberBytes(body.length + 2, 2),
  body,
  ...(data ? [data] : []),
];

export function dissectJpeg(file: Uint8Array): Anatomy {
  const bytes = beforeSamsungTrailer(file);
  const { segments: found, hasEnd } = segmentsOf(bytes);
  // Where blocks can't be counted, a whole trailer shows that nothing was cut.
  const segments = hasEnd ? found : (toLastBlock(found) ?? (bytes !== file && found));
  if (!segments) throw new CutOffError();

  const exif = segments.find((segment) => isA(EXIF, segment));
  const icc = segments
    .filter((segment) => isA(ICC, segment))
    .map(({ body }) => body.subarray(ICC.label.length + 2));

  function keptBody(segment: Segment) {
    const { marker, body } = segment;
    if (segment === exif) return joined([textBytes('Exif\0\0'), bareExif(body)]);
    // JFIF and Adobe say how the channels are coded. JFIF's last two bytes size its preview.
    if (isA(JFIF, segment)) return joined([body.subarray(0, 12), new Uint8Array(2)]);
    return marker < FIRST_APPLICATION || isA(ICC, segment) || isA(ADOBE, segment) ? body : null;
  }

  return {
    icc: icc.length > 0 ? joined(icc) : undefined,
    needsMending: !hasEnd,
    bare() {
      const kept = segments.flatMap((segment) => {
        const body = keptBody(segment);
        return body ? piecesOf({ ...segment, body }) : [];
      });
      return joined([Uint8Array.of(0xff, START), ...kept, Uint8Array.of(0xff, END)]);
    },
  };
}
