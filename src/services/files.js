import { File, Paths } from 'expo-file-system';

const getFile = (name) => new File(Paths.document, name);
const getPartialFile = (name) => getFile(`${name}.partial`);
const getPendingFile = (name) => getFile(`${name}.pending`);

/**
 * Text files in the app's document directory.
 *
 * An overwriting move deletes its destination first, so it is not atomic. New text is therefore
 * written to ".partial" and renamed to ".pending", which is then complete and takes precedence.
 * Wherever the process dies, a reader finds the whole old text or the whole new text.
 */
export function createFiles() {
  function commitPendingFile(name) {
    const pendingFile = getPendingFile(name);
    if (pendingFile.exists) pendingFile.moveSync(getFile(name), { overwrite: true });
  }

  return {
    /** Resolves to null when the file does not exist. */
    async readText(name) {
      commitPendingFile(name);
      const file = getFile(name);
      return file.exists ? file.text() : null;
    },

    /** Resolves to the size of the new file in bytes. */
    async replaceText(name, text) {
      commitPendingFile(name);
      const partialFile = getPartialFile(name);
      partialFile.create({ overwrite: true });
      partialFile.write(text);
      partialFile.moveSync(getPendingFile(name));
      commitPendingFile(name);
      return getFile(name).size;
    },

    async remove(name) {
      for (const file of [getPartialFile(name), getPendingFile(name), getFile(name)]) {
        if (file.exists) file.delete();
      }
    },
  };
}
