import {fitWithinEdge, JPEG_QUALITY} from '~/platform/jpegFormat';
import {readBlob} from './blobs';

export const imageResizer = {
  resizeToJpeg: async (uri, maxEdge) => {
    // createImageBitmap applies the EXIF orientation.
    const bitmap = await createImageBitmap(await readBlob(uri));
    const {width, height} = fitWithinEdge(bitmap, maxEdge);

    const canvas = new OffscreenCanvas(width, height);
    const context = canvas.getContext('2d');
    context.fillStyle = 'white';
    context.fillRect(0, 0, width, height);
    context.drawImage(bitmap, 0, 0, width, height);

    const blob = await canvas.convertToBlob({
      type: 'image/jpeg',
      quality: JPEG_QUALITY,
    });
    return {uri: URL.createObjectURL(blob), width, height, fileSize: blob.size};
  },
};
