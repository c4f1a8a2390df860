import Share from 'react-native-share';

export const sharing = {
  shareFile: async ({uri, name, mimeType}) => {
    await Share.open({
      url: uri,
      type: mimeType,
      subject: name,
      failOnCancel: false,
    });
  },
};
