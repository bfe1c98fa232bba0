import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** Offers the data as a file through the share sheet, and leaves no copy on the device. */
export async function shareJson(name, data) {
  const file = new File(Paths.cache, name);
  file.write(JSON.stringify(data));
  try {
    await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
  } finally {
    file.delete();
  }
}
