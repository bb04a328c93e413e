import { parseArgs } from 'node:util';

import { PrerequisiteError } from './prerequisites.js';

const MAX_PORT = 65_535;
const USAGE = 'Usage: npm run dev -- [--server-port <port>] [--metro-port <port>]';

function parsePort(values, name) {
  const port = Number(values[name]);
  if (Number.isInteger(port) && port >= 1 && port <= MAX_PORT) return port;
  throw new RangeError(`--${name} is "${values[name]}"; expected a port from 1 to ${MAX_PORT}`);
}

export function parseOptions(args, env) {
  try {
    const { values } = parseArgs({
      args,
      options: {
        phone: { type: 'boolean', default: false },
        'server-port': { type: 'string', default: env.PORT || '3000' },
        'metro-port': { type: 'string', default: '8081' },
      },
    });
    return {
      isPhone: values.phone,
      serverPort: parsePort(values, 'server-port'),
      metroPort: parsePort(values, 'metro-port'),
    };
  } catch (error) {
    throw new PrerequisiteError(`${error.message}\n${USAGE}`);
  }
}
