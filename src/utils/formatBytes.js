/** "640 kB", "1.4 MB" */
export function formatBytes(byteCount) {
  const kilobytes = Math.ceil(byteCount / 1000);
  return kilobytes < 1000 ? `${kilobytes} kB` : `${(kilobytes / 1000).toFixed(1)} MB`;
}
