import { inferSchema, initParser } from 'udsv';

const MAX_LINE_LENGTH = 100_000;
const LINE_BREAK = /\r\n|\r|\n/;
const FIRST_LINE = /^[^\r\n]*(\r\n|\r|\n)/;

/** Yields the text in blocks of whole lines. GTFS allows no line break inside a value. */
async function* readLineBlocks(stream) {
  let remainder = '';
  for await (const chunk of stream.setEncoding('utf8')) {
    const text = remainder + chunk;
    // A final "\r" stays in the remainder, since its "\n" may be in the next chunk.
    const end = text.lastIndexOf('\n') + 1 || text.lastIndexOf('\r', text.length - 2) + 1;
    remainder = text.slice(end);
    if (remainder.length > MAX_LINE_LENGTH) {
      throw new Error(`a line is longer than ${MAX_LINE_LENGTH} characters`);
    }
    if (end > 0) yield text.slice(0, end);
  }
  if (remainder !== '') yield `${remainder}\n`;
}

function countLines(block, lineBreak) {
  const terminator = lineBreak.at(-1);
  let lineCount = 0;
  let index = -1;
  while ((index = block.indexOf(terminator, index + 1)) !== -1) lineCount += 1;
  return lineCount;
}

function createBlockParser(firstBlock) {
  const [headerLine] = firstBlock.match(FIRST_LINE);
  const schema = inferSchema(headerLine, { col: ',', encl: '"', trim: true, header: () => [] });
  const parser = initParser(schema);

  function parseLine(line) {
    const [row] = parser.stringArrs(line + schema.row);
    if (!row) throw new Error(`the row "${line}" has fewer than ${schema.cols.length} columns`);
    return row;
  }

  return function parseBlock(block) {
    const rows = parser.stringArrs(block);
    const hasOtherLineBreak =
      !block.endsWith(schema.row) || (schema.row === '\n' && block.includes('\r'));
    if (!hasOtherLineBreak && rows.length === countLines(block, schema.row)) return rows;
    // udsv expects one kind of line break, and joins a short line to the next one without an error.
    return block
      .split(LINE_BREAK)
      .filter((line) => line.trim() !== '')
      .map(parseLine);
  };
}

const isBlankRow = (row) => row[0] === '' && row.every((value) => value === '');

/**
 * Streams a GTFS table. `createRowHandler(columns)` receives each column's index by name and
 * returns the function that receives each row as an array of trimmed strings.
 */
export async function readCsv(stream, createRowHandler) {
  let parseBlock;
  let handleRow;
  for await (const block of readLineBlocks(stream)) {
    const text = parseBlock ? block : block.trimStart();
    if (text === '') continue;
    parseBlock ??= createBlockParser(text);

    for (const row of parseBlock(text)) {
      if (isBlankRow(row)) continue;
      if (handleRow) {
        handleRow(row);
      } else {
        const columns = row.map((name, index) => [name.trim().toLowerCase(), index]);
        handleRow = createRowHandler(Object.fromEntries(columns));
      }
    }
  }
}
