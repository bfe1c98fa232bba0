import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

const outbox = new Directory(Paths.cache, 'outbox');

/** On Android the chosen app may read a file after the sheet has closed, so it stays until a launch or a deletion. */
export function removeSharedFiles() {
  if (outbox.exists) outbox.delete();
}

/** Offers the data as a file through the share sheet. */
export async function shareJson(name, data) {
  outbox.create({ idempotent: true });
  const file = new File(outbox, name);
  file.write(JSON.stringify(data));
  await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
}
