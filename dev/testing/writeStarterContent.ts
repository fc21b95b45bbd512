/** Writes the starter content as JSON to the path in the first argument. */
import { writeFile } from 'node:fs/promises';
import { loadStarterContent } from './starterContent';

const outputPath = process.argv[2];
if (!outputPath) throw new Error('Expected an output path as the first argument');
await writeFile(outputPath, JSON.stringify(await loadStarterContent()));
