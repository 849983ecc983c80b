export default {
  photos: {
    photo: 'Photo',
    take: 'Take photo',
    gallery: 'Gallery',
    open: 'Open photo {{number}}',
    remove: 'Remove photo {{number}}',
    retry: 'Retry',
    states: {
      waiting: 'Waiting to upload',
      uploaded: 'Uploaded',
      missing: 'File lost',
    },
    openSettings: 'Open settings',
    browserSteps:
      'Select the icon beside this page’s address, open the site’s permissions, and allow the camera.',
    problems: {
      denied:
        'Tidyround is not allowed to use the camera or your photos. Allow it in the settings, or save without photos.',
      unavailable:
        'The camera is not available. Choose a photo from the gallery.',
      not_a_picture:
        'A file was left out, because it is not an image that can be read.',
      too_many_one:
        'There is room for {{count}} photo. Remove it to add another.',
      too_many_other:
        'There is room for {{count}} photos. Remove one to add another.',
    },
    previous: 'Previous photo',
    next: 'Next photo',
    position: '{{number}} of {{total}}',
    needsConnection:
      'This photo is not on this device yet. It will show once you are online.',
    notUploaded:
      'This photo has not been uploaded from the device that took it.',
  },
};
