// Directory semantics for file stand-ins that store a flat list of paths.

const toPrefix = directory => directory.replace(/\/?$/, '/');

/** Returns the members of `paths` that equal `parentPath` or are inside it. */
export const filterPathsWithin = (paths, parentPath) =>
  paths.filter(
    path => path === parentPath || path.startsWith(toPrefix(parentPath)),
  );

/** Returns the names of the files directly inside `directory`. */
export const listFileNames = (paths, directory) => {
  const prefix = toPrefix(directory);
  return paths
    .filter(path => path.startsWith(prefix))
    .map(path => path.slice(prefix.length))
    .filter(name => !name.includes('/'));
};
