const USE_OTHER_SOURCES =
  'You can still use the picture library or a web address.';

export const pictures = {
  missing: '{{label}}. The picture isn’t on this device yet.',
  numbered: 'Picture {{number}}',
  remove: 'Remove picture {{number}}',
  removePhoto: 'Remove photo',
  limitReached:
    'A card holds up to {{max}} pictures. Remove one to add another.',
  openSettings: 'Open Settings',
  sources: {
    library: 'Library',
    camera: 'Camera',
    photos: 'Photos',
    web: 'Web address',
  },
  library: {
    title: 'Picture library',
    search: 'Search pictures',
    add_zero: 'Add pictures',
    add_one: 'Add 1 picture',
    add_other: 'Add {{count}} pictures',
    remainingCount_one: 'This card has room for 1 more picture.',
    remainingCount_other: 'This card has room for {{count}} more pictures.',
    emptyTitle: 'No pictures match',
    emptyMessage:
      'Try a simpler word, or add your own picture with the camera, from your photos or from a web address.',
  },
  web: {
    title: 'Picture from the web',
    label: 'Web address',
    placeholder: 'https://example.com/cow.jpg',
    hint: 'In your browser, press and hold a picture, copy its address and paste it here.',
    required: 'Paste the picture’s web address.',
    invalid: 'That isn’t a web address. It should start with https://',
    submit: 'Add picture',
  },
  permissionDenied: {
    camera: {
      title: 'Camera access is off',
      message: `Cardlark uses the camera only when you take a picture for a card or a profile. Allow it in Settings. ${USE_OTHER_SOURCES}`,
    },
    photos: {
      title: 'Photo access is off',
      message: `Cardlark opens only the photos that you choose for a card or a profile. Allow it in Settings. ${USE_OTHER_SOURCES}`,
    },
  },
  errors: {
    source_unavailable: {
      title: 'Not available on this device',
      message: USE_OTHER_SOURCES,
    },
    picker_failed: {
      title: 'The picture didn’t open',
      message: 'Try again, or choose another picture.',
    },
    image_too_large: {
      title: 'This picture is too large',
      message: 'Choose a smaller one. Pictures can be up to 10 MB.',
    },
    too_many_pixels: {
      title: 'This picture has too many pixels',
      message: 'Choose a smaller version of it.',
    },
    corrupt_image: {
      title: 'This picture can’t be opened',
      message: 'The file looks damaged. Choose another picture.',
    },
    unsupported_format: {
      title: 'This kind of picture can’t be used',
      message: 'Choose a JPEG, PNG, WebP or GIF picture.',
    },
    storage_failed: {
      title: 'The picture wasn’t stored',
      message: 'Check that this device has free space, then try again.',
    },
    not_image: {
      title: 'Not an image',
      message:
        'This address opens a page or another kind of file. Copy the address of the picture itself.',
    },
    invalid_url: {
      title: 'This address can’t be opened',
      message: 'Copy the picture’s address again.',
    },
    url_unreachable: {
      title: 'This link doesn’t work',
      message:
        'The picture may have moved, or the website doesn’t allow downloads. Check the address.',
    },
    url_timeout: {
      title: 'The website took too long',
      message: 'Try again later, or use a picture from another website.',
    },
    url_not_public: {
      title: 'This address isn’t public',
      message: 'Save the picture to this device, then add it from your photos.',
    },
    network_unavailable: {
      title: 'You’re offline',
      message:
        'Connect to add a picture from the web. The library, camera and photos work offline.',
    },
    download_failed: {
      title: 'The picture didn’t reach this device',
      message: 'Check your connection and free space, then try again.',
    },
    rate_limited: {
      title: 'That’s a lot of pictures',
      message: 'Wait a little before adding more from the web.',
    },
    unknown: {
      title: 'The picture wasn’t added',
      message: 'Something went wrong. Please try again.',
    },
  },
};
