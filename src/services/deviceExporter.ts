import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import BlobUtil from 'react-native-blob-util';
import uuid from 'react-native-uuid';
import type { Exporter } from './services';
import { PAGE_MARGIN } from './sessionHtml';

let clearing: Promise<unknown> | undefined;

/**
 * Each export has a folder of its own, since iOS will not move a file onto another. Those of earlier runs are deleted
 * here, and not after sharing, when the receiving app may still be reading.
 */
async function newPath(fileName: string): Promise<string> {
  const exports = `${BlobUtil.fs.dirs.CacheDir}/exports`;
  // Android rejects when there is nothing to delete.
  await (clearing ??= Promise.allSettled([BlobUtil.fs.unlink(exports)]));
  const folder = `${exports}/${uuid.v4()}`;
  await BlobUtil.fs.mkdir(folder);
  return `${folder}/${fileName}`;
}

// The file library takes plain paths, and the two Expo modules take URIs.
const pathOf = (uri: string): string => decodeURIComponent(uri.replace(/^file:\/\//, ''));
const uriOf = (path: string): string => `file://${encodeURI(path)}`;

export const deviceExporter: Exporter = {
  async sharePdf(html, fileName) {
    // Only iOS reads these margins. Android reads the page's own `@page` rule.
    const margins = { top: PAGE_MARGIN, right: PAGE_MARGIN, bottom: PAGE_MARGIN, left: PAGE_MARGIN };
    const { uri } = await printToFileAsync({ html, margins });
    const path = await newPath(fileName);
    await BlobUtil.fs.mv(pathOf(uri), path);
    await shareAsync(uriOf(path), { mimeType: 'application/pdf' });
  },

  async shareText(text, fileName) {
    const path = await newPath(fileName);
    await BlobUtil.fs.writeFile(path, text, 'utf8');
    await shareAsync(uriOf(path), { mimeType: 'text/plain' });
  },
};
