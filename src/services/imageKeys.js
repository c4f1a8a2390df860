const LIBRARY_PREFIX = 'library:';

export const createLibraryImageKey = name => `${LIBRARY_PREFIX}${name}`;

/** Returns the bundled picture that `imageKey` names, or null if it names an Image record. */
export const getLibraryImageName = imageKey =>
  imageKey?.startsWith(LIBRARY_PREFIX)
    ? imageKey.slice(LIBRARY_PREFIX.length)
    : null;
