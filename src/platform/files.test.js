import {downloadFile} from '@dr.pogodin/react-native-fs';

import {files} from './files';

const mockPaths = new Set();

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/caches',
  DocumentDirectoryPath: '/documents',
  downloadFile: jest.fn(),
  exists: async path => mockPaths.has(path),
  mkdir: async () => {},
  moveFile: async (sourcePath, destinationPath) => {
    mockPaths.delete(sourcePath);
    mockPaths.add(destinationPath);
  },
  unlink: async path => mockPaths.delete(path),
}));

const downloadImage = () =>
  files.download({url: 'https://api.test/media/1', path: 'images/1.jpg'});

const respondWithStatus = statusCode =>
  downloadFile.mockImplementation(({toFile}) => {
    mockPaths.add(toFile);
    return {promise: Promise.resolve({statusCode})};
  });

beforeEach(() => mockPaths.clear());

describe('files.download', () => {
  it('stores a complete response in the documents directory', async () => {
    respondWithStatus(200);

    await downloadImage();

    expect([...mockPaths]).toEqual(['/documents/images/1.jpg']);
  });

  it('rejects with the status of a refusal and leaves no file', async () => {
    respondWithStatus(404);

    await expect(downloadImage()).rejects.toMatchObject({status: 404});
    expect([...mockPaths]).toEqual([]);
  });

  it('rejects when iOS reports an interrupted download as resumable', async () => {
    downloadFile.mockImplementation(({resumable}) => {
      resumable();
      return {promise: new Promise(() => {})};
    });

    await expect(downloadImage()).rejects.toThrow('was interrupted');
  });
});

describe('files.createTemporaryFile', () => {
  it('has a valid URI for a name with reserved characters', async () => {
    const file = await files.createTemporaryFile('Zoë A/B #1.csv');

    expect(file.getUri()).toBe('file:///caches/Zo%C3%AB%20A-B%20%231.csv');
  });

  it('removes an earlier file of the same name', async () => {
    mockPaths.add('/caches/data.csv');

    await files.createTemporaryFile('data.csv');

    expect([...mockPaths]).toEqual([]);
  });
});

describe('files.listFiles', () => {
  it('returns no names for a missing directory', async () => {
    expect(await files.listFiles('images')).toEqual([]);
  });
});
