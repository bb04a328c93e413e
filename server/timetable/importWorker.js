import { parentPort, workerData } from 'node:worker_threads';
import { parseGtfs } from './parseGtfs.js';

const data = await parseGtfs(workerData);
const typedArrays = [...data.patterns.map(({ times }) => times), ...data.shapes.values()];
parentPort.postMessage(
  data,
  typedArrays.map(({ buffer }) => buffer),
);
