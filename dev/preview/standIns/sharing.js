import {readBlob} from './blobs';

export const sharing = {
  shareFile: async ({uri, name}) => {
    const isPrintableHtml = (await readBlob(uri)).type === 'text/html';
    const link = document.createElement('a');
    link.href = uri;
    link.download = isPrintableHtml ? `${name}.html` : name;
    link.click();
  },
};
