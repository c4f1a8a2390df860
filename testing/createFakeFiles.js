import {filterPathsWithin, listFileNames} from './paths';

/**
 * Returns an in-memory `platform.files`. For assertions, `contents` maps each
 * stored path to the URI or URL that it came from, and `temporaryContents`
 * maps each temporary file's URI to its text.
 */
export const createFakeFiles = () => {
  const contents = new Map();
  const temporaryContents = new Map();
  const toUri = path => `file:///documents/${path}`;

  return {
    contents,
    temporaryContents,
    getUri: jest.fn(async path => (contents.has(path) ? toUri(path) : null)),
    importFile: jest.fn(async (sourceUri, path) => {
      contents.set(path, sourceUri);
    }),
    download: jest.fn(async ({url, path}) => {
      contents.set(path, url);
    }),
    createUploadPart: jest.fn(async path => ({
      uri: toUri(path),
      name: 'image.jpg',
      type: 'image/jpeg',
    })),
    remove: jest.fn(async path => {
      filterPathsWithin([...contents.keys()], path).forEach(storedPath =>
        contents.delete(storedPath),
      );
    }),
    listFiles: jest.fn(async directory =>
      listFileNames([...contents.keys()], directory),
    ),
    createTemporaryFile: jest.fn(async name => {
      const uri = `file:///temporary/${name}`;
      temporaryContents.set(uri, '');
      return {
        appendText: async text => {
          temporaryContents.set(uri, temporaryContents.get(uri) + text);
        },
        getUri: () => uri,
      };
    }),
  };
};
