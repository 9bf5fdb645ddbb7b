import { beforeEach, expect, test, vi } from 'vitest';

const phone = vi.hoisted(() => ({
  printToFileAsync: vi.fn(async () => ({ uri: 'file:///My%20Cache/Print/1F3A.pdf' })),
  shareAsync: vi.fn(),
  fs: {
    dirs: { CacheDir: '/My Cache' },
    // As Android does where there is nothing to delete.
    unlink: vi.fn(() => Promise.reject(new Error('Failed to delete'))),
    mkdir: vi.fn(),
    mv: vi.fn(),
    writeFile: vi.fn(),
  },
}));
vi.mock('expo-print', () => phone);
vi.mock('expo-sharing', () => phone);
vi.mock('react-native-blob-util', () => ({ default: phone }));

async function startApp() {
  vi.resetModules();
  return (await import('../../../src/services/deviceExporter')).deviceExporter;
}

beforeEach(() => vi.clearAllMocks());

test('a PDF is moved to its name by plain paths, and shared by its URI', async () => {
  await (await startApp()).sharePdf('<p>Steps</p>', 'session.pdf');
  const [[folder]] = phone.fs.mkdir.mock.calls;
  expect(phone.fs.mv).toHaveBeenCalledWith('/My Cache/Print/1F3A.pdf', `${folder}/session.pdf`);
  expect(phone.shareAsync).toHaveBeenCalledWith(`file://${folder.replace(' ', '%20')}/session.pdf`, {
    mimeType: 'application/pdf',
  });
});

test('each export has its own folder, and only those of earlier runs are deleted', async () => {
  const exporter = await startApp();
  await exporter.shareText('« 1 »', 'module.txt');
  await exporter.shareText('« 2 »', 'module.txt');
  const [first, second] = phone.fs.writeFile.mock.calls;
  expect(first[0]).not.toBe(second[0]);
  expect(second.slice(1)).toEqual(['« 2 »', 'utf8']);
  expect(phone.fs.unlink.mock.calls).toEqual([['/My Cache/exports']]);
  expect(phone.fs.unlink).toHaveBeenCalledBefore(phone.fs.mkdir);
});
