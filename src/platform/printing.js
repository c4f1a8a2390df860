import {printToFileAsync} from 'expo-print';

import {
  getTemporaryPath,
  moveIntoPath,
  toAbsolutePath,
  toFileUri,
} from './fileSystem';

// In points. Only iOS reads these; Android takes the HTML's @page margin.
const IOS_MARGINS = {top: 36, right: 36, bottom: 36, left: 36};

export const printing = {
  printToPdf: async ({html, name}) => {
    const {uri} = await printToFileAsync({html, margins: IOS_MARGINS});
    // The share sheet shows the file's name, and expo-print picks a random one.
    const pdfPath = getTemporaryPath(name);
    await moveIntoPath(toAbsolutePath(uri), pdfPath);
    return toFileUri(pdfPath);
  },
};
