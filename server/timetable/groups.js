/** Appends a value to the array that a Map holds for a key. */
export function appendToGroup(groups, key, value) {
  const values = groups.get(key);
  if (values) values.push(value);
  else groups.set(key, [value]);
}
