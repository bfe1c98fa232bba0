import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { dirname, join } from 'node:path';
import writeFileAtomic from 'write-file-atomic';

export function digest(parts) {
  const hash = createHash('sha1');
  for (const part of parts) hash.update(part);
  return hash.digest('hex').slice(0, 16);
}

// Every file below a folder, as sorted paths from that folder.
export function filesBelow(folder) {
  if (!existsSync(folder)) return [];
  return readdirSync(folder, { withFileTypes: true })
    .flatMap((entry) =>
      entry.isDirectory() ? filesBelow(join(folder, entry.name)).map((path) => `${entry.name}/${path}`) : entry.name,
    )
    .sort();
}

export function writeIfChanged(path, bytes) {
  if (existsSync(path) && readFileSync(path).equals(bytes)) return false;
  mkdirSync(dirname(path), { recursive: true });
  writeFileAtomic.sync(path, bytes, { fsync: false });
  return true;
}

// Makes a folder hold exactly these files, and says how many it wrote or removed.
export function mirror(folder, files) {
  const written = [...files].filter(([path, bytes]) => writeIfChanged(join(folder, path), bytes));
  const stale = filesBelow(folder).filter((path) => !files.has(path));
  for (const path of stale) rmSync(join(folder, path));
  return written.length + stale.length;
}
