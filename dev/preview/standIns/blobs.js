export const readBlob = async uri => (await fetch(uri)).blob();

export const createTextUri = (text, type) =>
  URL.createObjectURL(new Blob([text], {type}));
