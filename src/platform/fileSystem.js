// Operations on absolute paths, shared by the adapters.
import {
  CachesDirectoryPath,
  exists,
  mkdir,
  moveFile,
  unlink,
} from '@dr.pogodin/react-native-fs';

export const toFileUri = absolutePath =>
  `file://${absolutePath.split('/').map(encodeURIComponent).join('/')}`;

// react-native-fs strips the scheme but does not decode the path.
export const toAbsolutePath = uri =>
  decodeURIComponent(uri.replace(/^file:\/\//, ''));

/** On Android, react-native-share can share only from the cache directory. */
export const getTemporaryPath = name =>
  `${CachesDirectoryPath}/${name.replace(/[/\\]/g, '-')}`;

export const removeIfExists = async absolutePath => {
  if (await exists(absolutePath)) {
    await unlink(absolutePath);
  }
};

/** Creates the destination's directory and replaces an existing file. */
export const moveIntoPath = async (sourcePath, destinationPath) => {
  await mkdir(destinationPath.slice(0, destinationPath.lastIndexOf('/')));
  // On iOS, moveFile fails when the destination exists.
  await removeIfExists(destinationPath);
  await moveFile(sourcePath, destinationPath);
};
