const chooseFile = () =>
  new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = 'image/*';
    input.addEventListener('change', () => resolve(input.files[0]));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });

export const imagePicker = {
  pickImage: async () => {
    const file = await chooseFile();
    if (!file) {
      return null;
    }
    // An undecodable file has no dimensions; the resizer rejects it later.
    const {width, height} = await createImageBitmap(file).catch(() => ({
      width: 0,
      height: 0,
    }));
    return {uri: URL.createObjectURL(file), width, height, fileSize: file.size};
  },
};
