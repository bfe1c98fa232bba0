/** Browsers do not share JSON files, so it is downloaded. */
export async function shareJson(name, data) {
  const href = URL.createObjectURL(new Blob([JSON.stringify(data)], { type: 'application/json' }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  URL.revokeObjectURL(href);
}

/** The app keeps no copy of a download. */
export function removeSharedFiles() {}
