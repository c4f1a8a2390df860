import {createTextUri} from './blobs';

export const printing = {
  // A page cannot write a PDF, so the stand-in returns the HTML to print.
  printToPdf: async ({html}) => createTextUri(html, 'text/html'),
};
