// HEIC and AVIF. Orientation and colour are properties of a picture, and metadata are other items.
import {
  type Anatomy,
  joined,
  lengthOf,
  numberAt,
  numberBytes,
  textAt,
  textBytes,
} from './anatomy';
import { bareExif } from './exif';
import {
  associationsIn,
  bodyIn,
  type Box,
  boxesIn,
  type Content,
  contentsIn,
  idSizeIn,
  itemsIn,
  neededIn,
  referencesIn,
} from './heifBoxes';

const METADATA_ITEMS = ['mime', 'uri '];
/** Descriptions, times and makers' own. */
const PRIVATE_PROPERTIES = ['udes', 'altt', 'crtt', 'mdft', 'uuid'];
/** A sequence loses its track, so it must call itself a still picture. */
const STILL_BRANDS = new Map([
  ['avis', 'avif'],
  ['msf1', 'mif1'],
  ['hevc', 'heic'],
  ['hevx', 'heix'],
]);

const headerOf = (type: string, pieces: Uint8Array[]) =>
  joined([numberBytes(8 + lengthOf(pieces), 4), textBytes(type)]);
const boxOf = (type: string, pieces: Uint8Array[]) => joined([headerOf(type, pieces), ...pieces]);
const dataOf = (contents: Content[], isInline: boolean) =>
  contents.flatMap((content) => (content.isInline === isInline ? content.pieces : []));

function locationsOf(contents: Content[], dataStart: number) {
  const idSize = contents.some(({ id }) => id > 0xffff) ? 4 : 2;
  const offsets = { inline: 0, atLarge: dataStart };
  const entries = contents.flatMap(({ id, isInline, pieces }) => {
    const length = lengthOf(pieces);
    const end = (offsets[isInline ? 'inline' : 'atLarge'] += length);
    const inOnePiece = Uint8Array.of(0, Number(isInline), 0, 0, 0, 1);
    return [
      numberBytes(id, idSize),
      inOnePiece,
      numberBytes(end - length, 4),
      numberBytes(length, 4),
    ];
  });
  const versionAndSizes = Uint8Array.of(idSize / 2, 0, 0, 0, 0x44, 0);
  return [versionAndSizes, numberBytes(contents.length, idSize), ...entries];
}

/** A box of the index, written again for just these items. A box that isn't known is left out. */
function rewritten(box: Box, contents: Content[], dataStart: number): Uint8Array[] {
  const { type, whole, body } = box;
  const ids = new Set(contents.map(({ id }) => id));
  const version = body.subarray(0, 4);
  const idBytes = (id: number) => numberBytes(id, idSizeIn(body));
  function listOf(entries: { id: number; whole: Uint8Array }[], countSize: number) {
    const kept = entries.filter(({ id }) => ids.has(id)).map((entry) => entry.whole);
    return [boxOf(type, [version, numberBytes(kept.length, countSize), ...kept])];
  }
  switch (type) {
    case 'iinf':
      return listOf(itemsIn(body), idSizeIn(body));
    case 'ipma':
      return listOf(associationsIn(body), 4);
    case 'iloc':
      return [boxOf(type, locationsOf(contents, dataStart))];
    case 'idat':
      return [boxOf(type, dataOf(contents, true))];
    case 'iref': {
      const references = referencesIn(body).flatMap(({ type, from, to }) => {
        const targets = to.filter((id) => ids.has(id)).map(idBytes);
        if (!ids.has(from) || targets.length === 0) return [];
        return [boxOf(type, [idBytes(from), numberBytes(targets.length, 2), ...targets])];
      });
      return references.length > 0 ? [boxOf(type, [version, ...references])] : [];
    }
    case 'iprp':
      return [
        boxOf(
          type,
          boxesIn(body).flatMap((inner) =>
            /ipco|ipma/.test(inner.type) ? rewritten(inner, contents, dataStart) : [],
          ),
        ),
      ];
    case 'ipco': {
      // Properties are known by their order, so an empty box holds the place.
      const blanked = (property: Box) =>
        PRIVATE_PROPERTIES.includes(property.type) ? boxOf('free', []) : property.whole;
      return [boxOf(type, boxesIn(body).map(blanked))];
    }
    default:
      return ['hdlr', 'dinf', 'pitm', 'grpl'].includes(type) ? [whole] : [];
  }
}

function stillBrands(ftyp: Uint8Array) {
  const brands = Array.from({ length: ftyp.length / 4 }, (_, index) => textAt(ftyp, 4 * index));
  return boxOf(
    'ftyp',
    brands.map((brand) => textBytes(STILL_BRANDS.get(brand) ?? brand)),
  );
}

/** Android takes a mirrored picture's orientation from here. */
function bareExifItem(item: Uint8Array) {
  const exif = bareExif(item.subarray(4 + numberAt(item, 0, 4)));
  return [numberBytes(6, 4), textBytes('Exif\0\0'), exif];
}

export function dissectHeif(file: Uint8Array): Anatomy {
  const top = boxesIn(file, 'meta');
  const meta = neededIn(top, 'meta');
  // One box of each type.
  const index = [...new Map(boxesIn(meta.subarray(4)).map((box) => [box.type, box])).values()];
  const contents = contentsIn(file, neededIn(index, 'iloc'), bodyIn(index, 'idat'));
  const types = new Map(itemsIn(neededIn(index, 'iinf')).map(({ id, type }) => [id, type]));
  const references = referencesIn(bodyIn(index, 'iref') ?? new Uint8Array());
  const referencesBy = (wanted: string) => references.filter(({ type }) => type === wanted);
  const withTiles = (ids: Set<number>) =>
    new Set([...ids, ...referencesBy('dimg').flatMap(({ from, to }) => (ids.has(from) ? to : []))]);

  const pitm = neededIn(index, 'pitm');
  const picture = withTiles(new Set([numberAt(pitm, 4, idSizeIn(pitm))]));
  const iprp = boxesIn(neededIn(index, 'iprp'));
  const properties = boxesIn(neededIn(iprp, 'ipco'));
  const colors = associationsIn(neededIn(iprp, 'ipma'))
    .flatMap(({ id, indexes }) => (picture.has(id) ? indexes : []))
    .flatMap((nth) => properties[nth - 1] ?? [])
    .filter(({ type }) => type === 'colr');
  const colorOf = (kind: RegExp) =>
    colors.find(({ body }) => kind.test(textAt(body, 0)))?.body.subarray(4);
  const codes = colorOf(/nclx/);

  return {
    icc: colorOf(/prof|rICC/),
    colorCodes: codes && { primaries: numberAt(codes, 0, 2), transfer: numberAt(codes, 2, 2) },
    bare() {
      const previews = withTiles(new Set(referencesBy('thmb').map(({ from }) => from)));
      const kept = contents
        .filter(({ id }) => picture.has(id) || !previews.has(id))
        .filter(({ id }) => !METADATA_ITEMS.includes(types.get(id) ?? 'mime'))
        .map((item) =>
          types.get(item.id) === 'Exif'
            ? { ...item, pieces: bareExifItem(joined(item.pieces)) }
            : item,
        );
      const headAt = (dataStart: number) => [
        stillBrands(neededIn(top, 'ftyp')),
        boxOf('meta', [
          meta.subarray(0, 4),
          ...index.flatMap((box) => rewritten(box, kept, dataStart)),
        ]),
        headerOf('mdat', dataOf(kept, false)),
      ];
      return joined([...headAt(lengthOf(headAt(0))), ...dataOf(kept, false)]);
    },
  };
}
