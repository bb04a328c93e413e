import { writeFile } from 'node:fs/promises';
import { gzipSync } from 'node:zlib';
import { PbfWriter } from 'pbf';
import { Compression, TileType, zxyToTileId } from 'pmtiles';

// The pmtiles package only reads. Layout: github.com/protomaps/PMTiles/blob/main/spec/v3/spec.md
const HEADER_BYTES = 127;
const SPEC_VERSION = 3;
/** The header and root directory must fit in 16 KiB, so tile entries go in leaf directories. */
const ENTRIES_PER_LEAF = 1024;

function encodeDirectory(entries) {
  const writer = new PbfWriter();
  writer.writeVarint(entries.length);
  entries.forEach(({ tileId }, index) => {
    writer.writeVarint(tileId - (entries[index - 1]?.tileId ?? 0));
  });
  entries.forEach(({ runLength }) => writer.writeVarint(runLength));
  entries.forEach(({ length }) => writer.writeVarint(length));
  entries.forEach(({ offset }) => writer.writeVarint(offset + 1));
  return gzipSync(writer.finish());
}

/** Compresses the tiles and stores identical ones, such as open water, once. */
function packTiles(tiles) {
  const sortedTiles = tiles
    .map(({ z, x, y, data }) => ({ tileId: zxyToTileId(z, x, y), data: Buffer.from(data) }))
    .sort((first, second) => first.tileId - second.tileId);
  const rangesByContent = new Map();
  const contents = [];
  let offset = 0;

  const entries = sortedTiles.map(({ tileId, data }) => {
    const contentKey = data.toString('latin1');
    if (!rangesByContent.has(contentKey)) {
      const content = gzipSync(data);
      rangesByContent.set(contentKey, { offset, length: content.length });
      contents.push(content);
      offset += content.length;
    }
    return { tileId, runLength: 1, ...rangesByContent.get(contentKey) };
  });
  return { entries, contents };
}

function packDirectories(entries) {
  const leaves = [];
  const rootEntries = [];
  let offset = 0;
  for (let index = 0; index < entries.length; index += ENTRIES_PER_LEAF) {
    const leaf = encodeDirectory(entries.slice(index, index + ENTRIES_PER_LEAF));
    // A runLength of 0 marks an entry that points to a leaf directory.
    rootEntries.push({ tileId: entries[index].tileId, runLength: 0, offset, length: leaf.length });
    leaves.push(leaf);
    offset += leaf.length;
  }
  return { root: encodeDirectory(rootEntries), leaves: Buffer.concat(leaves) };
}

function encodeHeader({ sections, entryCount, contentCount, minZoom, maxZoom, bounds }) {
  const header = Buffer.alloc(HEADER_BYTES);
  let position = header.write('PMTiles');
  const writeByte = (value) => (position = header.writeUInt8(value, position));
  const writeCount = (value) => (position = header.writeBigUInt64LE(BigInt(value), position));
  const writeDegrees = (value) => (position = header.writeInt32LE(value * 1e7, position));

  writeByte(SPEC_VERSION);
  let sectionOffset = HEADER_BYTES;
  for (const section of sections) {
    [sectionOffset, section.length].forEach(writeCount);
    sectionOffset += section.length;
  }
  [entryCount, entryCount, contentCount].forEach(writeCount);
  const isClustered = 1;
  [isClustered, Compression.Gzip, Compression.Gzip, TileType.Mvt].forEach(writeByte);
  [minZoom, maxZoom].forEach(writeByte);
  bounds.forEach(writeDegrees);
  const [west, south, east, north] = bounds;
  writeByte(minZoom);
  [(west + east) / 2, (south + north) / 2].forEach(writeDegrees);
  return header;
}

/** Writes uncompressed vector tiles `{ z, x, y, data }` as PMTiles and returns the byte count. */
export async function writeArchive(outputPath, { tiles, minZoom, maxZoom, bounds, metadata }) {
  const { entries, contents } = packTiles(tiles);
  const { root, leaves } = packDirectories(entries);
  const sections = [root, gzipSync(JSON.stringify(metadata)), leaves, Buffer.concat(contents)];
  const header = encodeHeader({
    sections,
    entryCount: entries.length,
    contentCount: contents.length,
    minZoom,
    maxZoom,
    bounds,
  });
  const archive = Buffer.concat([header, ...sections]);
  await writeFile(outputPath, archive);
  return archive.length;
}
