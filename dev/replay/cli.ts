import { readFile } from 'node:fs/promises';
import { resolve } from 'node:path';

import { z } from 'zod';

import { replayTrace } from './replayTrace';
import { traceSchema } from './traceSchema';

async function replayFile(filePath: string | undefined): Promise<void> {
  if (!filePath) throw new Error('Usage: npm run --silent replay -- FILE');
  // npm runs scripts in the project root and passes the caller's directory in INIT_CWD.
  const json = await readFile(resolve(process.env.INIT_CWD ?? '.', filePath), 'utf8');
  const traces = z.array(traceSchema).parse(JSON.parse(json));
  const results = [];
  for (const trace of traces) results.push(await replayTrace(trace));
  console.log(JSON.stringify(results, null, 2));
}

replayFile(process.argv[2]).catch((error: unknown) => {
  console.error(error instanceof z.ZodError ? z.prettifyError(error) : String(error));
  process.exitCode = 1;
});
