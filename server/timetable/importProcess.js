import { promisify } from 'node:util';
import { parseGtfs } from './parseGtfs.js';

/** The server deserializes a message in one step, so the large lists go in parts. */
const MESSAGES_PER_LIST = 50;

const sendMessage = promisify(process.send.bind(process));

async function sendList(listName, items) {
  const batchSize = Math.ceil(items.length / MESSAGES_PER_LIST);
  for (let start = 0; start < items.length; start += batchSize) {
    await sendMessage({ listName, items: items.slice(start, start + batchSize) });
  }
}

const [agencyId, zipPath] = process.argv.slice(2);
try {
  const { stops, patterns, shapes, ...remainder } = await parseGtfs({ agencyId, zipPath });
  await sendList('stops', stops);
  await sendList('patterns', patterns);
  await sendList('shapes', [...shapes]);
  await sendMessage({ remainder });
} catch (error) {
  if (process.connected) await sendMessage({ error });
}
