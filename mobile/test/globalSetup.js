const { execFileSync } = require('node:child_process');
const { mkdtempSync, rmSync } = require('node:fs');
const { tmpdir } = require('node:os');
const path = require('node:path');

// The importer needs Node's own environment, so it converts content/ to JSON once, in a child process.
module.exports = function writeStarterContent() {
  const directory = mkdtempSync(path.join(tmpdir(), 'lajur-jest-'));
  process.once('exit', () => rmSync(directory, { recursive: true }));
  process.env.TZ = 'Asia/Jakarta';
  process.env.STARTER_CONTENT_FILE = path.join(directory, 'content.json');
  execFileSync(
    process.execPath,
    ['--import', 'tsx', 'dev/testing/writeStarterContent.ts', process.env.STARTER_CONTENT_FILE],
    {
      cwd: path.join(__dirname, '../..'),
      stdio: 'inherit',
    },
  );
};
