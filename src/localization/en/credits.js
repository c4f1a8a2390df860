export const credits = {
  title: 'Credits',
  introduction:
    'The library’s pictures and the app’s typefaces come from these people and projects.',
  pictures: 'Pictures',
  interface: 'Typefaces and icons',
  linkFailed: 'That link couldn’t be opened on this device.',
};
