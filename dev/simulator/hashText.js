/** FNV-1a. Stands in for randomness, so that one clock reading always gives the same feeds. */
export function hashText(text) {
  let hash = 0x811c9dc5;
  for (let index = 0; index < text.length; index += 1) {
    hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193);
  }
  // The low bits of FNV-1a are poorly mixed.
  return hash >>> 8;
}
