import { createFiles } from '../files.js';

const mockDisk = { textsByPath: new Map(), remainingStepCount: Infinity };

/** Follows expo-file-system's iOS source: an overwriting move deletes its destination, then renames. */
jest.mock('expo-file-system', () => {
  function runStep(change) {
    if (mockDisk.remainingStepCount-- <= 0) throw new Error('The process was killed');
    change(mockDisk.textsByPath);
  }

  class File {
    constructor(directory, name) {
      this.path = `${directory}/${name}`;
    }
    get exists() {
      return mockDisk.textsByPath.has(this.path);
    }
    get size() {
      return mockDisk.textsByPath.get(this.path).length;
    }
    async text() {
      return mockDisk.textsByPath.get(this.path);
    }
    create() {
      runStep((texts) => texts.set(this.path, ''));
    }
    write(text) {
      runStep((texts) => texts.set(this.path, text.slice(0, 1)));
      runStep((texts) => texts.set(this.path, text));
    }
    delete() {
      runStep((texts) => texts.delete(this.path));
    }
    moveSync(destination, { overwrite } = {}) {
      if (destination.exists && !overwrite) throw new Error(`${destination.path} already exists`);
      if (destination.exists) destination.delete();
      runStep((texts) => texts.set(destination.path, texts.get(this.path)).delete(this.path));
    }
  }

  return { File, Paths: { document: 'documents' } };
});

const files = createFiles();

beforeEach(() => Object.assign(mockDisk, { textsByPath: new Map(), remainingStepCount: Infinity }));

test('a missing file reads as null', async () => {
  expect(await files.readText('a.json')).toBeNull();
});

test('a replacement leaves only the new file, and resolves to its size', async () => {
  await files.replaceText('a.json', 'old');

  expect(await files.replaceText('a.json', 'newer')).toBe(5);
  expect([...mockDisk.textsByPath]).toEqual([['documents/a.json', 'newer']]);
});

test.each([
  [0, 'old'],
  [1, 'old'],
  [2, 'old'],
  [3, 'old'],
  [4, 'new'],
  [5, 'new'],
])(
  'a replacement killed after %d file operations leaves the whole %s text',
  async (stepCount, expectedText) => {
    await files.replaceText('a.json', 'old');
    mockDisk.remainingStepCount = stepCount;
    await expect(files.replaceText('a.json', 'new')).rejects.toThrow('killed');
    mockDisk.remainingStepCount = Infinity;

    expect(await files.readText('a.json')).toBe(expectedText);
  },
);

test('remove also deletes an unfinished replacement', async () => {
  await files.replaceText('a.json', 'old');
  mockDisk.textsByPath.set('documents/a.json.pending', 'new');

  await files.remove('a.json');

  expect(mockDisk.textsByPath.size).toBe(0);
});
