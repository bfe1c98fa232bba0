import { readFileSync } from 'node:fs';
import { extname, join, parse } from 'node:path';
import { digest } from '../build/files.js';

const FOLDER = 'content/recordings';
const FORMATS = ['.mp3', '.m4a', '.wav'];

// File names cannot hold every punctuation mark, so only letters and digits are compared.
const nameOf = (text) =>
  text
    .normalize('NFC')
    .replace(/^recordings\//, '')
    .replace(/[^\p{L}\p{N}]/gu, '');

export function openRecordings(build, keysByLine) {
  const files = build.list(FOLDER, FORMATS);
  const byName = new Map(files.map((file) => [nameOf(parse(file).name), file]));
  const unusedRecordings = new Set(files);

  function useRecording(textOrAudioKey) {
    const file = byName.get(nameOf(textOrAudioKey));
    if (!file) return null;
    unusedRecordings.delete(file);
    keysByLine[textOrAudioKey] = `recordings/${digest([file])}${extname(file).toLowerCase()}`;
    return build.emit(keysByLine[textOrAudioKey], readFileSync(join(build.root, file)));
  }

  return { useRecording, unusedRecordings };
}
