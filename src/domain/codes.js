/** Returns a typed recovery or share code without separators. The server resolves look-alike characters. */
export const normalizeCode = (input) => input.toUpperCase().replace(/[^0-9A-Z]/g, '');

/** Returns the groups of four characters in which a code is shown and spoken. */
export const splitCode = (code) => code.match(/.{1,4}/g);

/** "7K2M-9XQ4" */
export const formatCode = (code) => splitCode(code).join('-');
