export default {
  photo: 'Photo',
  caption: 'Caption',
  categoryLabel: 'Category',
  allCategories: 'All',
  category: {
    rash: 'Rash',
    diaper: 'Diaper',
    injury: 'Injury',
    milestone: 'Milestone',
    other: 'Other',
  },
  takePhoto: 'Take photo',
  library: 'Library',
  viewFullScreen: 'View full screen',
  empty: {
    title: 'No photos yet',
    message:
      'Photograph a rash, a diaper or a first smile. Later, put two side by side to see what changed.',
  },
  emptyCategory: { title: 'Nothing under {{category}}', action: 'Show all photos' },
  permissionDenied: 'Camera access is off, so you can’t add photo notes.',
  camera: {
    title: 'Camera',
    shutter: 'Capture',
    hint: 'To compare later, keep the same light and distance.',
    failedTitle: 'The camera didn’t start',
    failedMessage: 'Close any other app that is using it, then try again.',
  },
  addFailed: 'That photo wasn’t added. Check that your phone has free space, then try again.',
  moveFailed: 'Not moved. Check your connection and free space, then try again.',
  moveUnavailable: 'Not moved. {{reason}}',
  rejection: {
    unsupported_image:
      'This file isn’t a photo Moonwren can read. Choose a JPEG, PNG, GIF or WebP.',
    payload_too_large: 'This file is over {{megabytes}} MB. Choose a smaller one.',
    too_many_pixels:
      'This picture is too wide or tall. Choose one under {{megapixels}} megapixels, or crop it.',
  },
  upload: {
    waiting: { label: 'Waiting', message: 'Saved on this phone. It will upload by itself.' },
    uploading: { label: 'Uploading', message: 'Saved on this phone. It’s uploading now.' },
    paused: {
      label: 'Paused',
      message: 'Saved on this phone. It will upload when sharing resumes.',
    },
    done: {
      label: 'Uploaded',
      message: 'Only you and your baby’s caregivers can see it. It holds no location.',
    },
    rejectedLabel: 'Refused',
    rejectedMessage: 'Not uploaded. {{reason}}',
  },
  unavailable: {
    notUploaded: {
      label: 'Not here yet',
      message: 'The phone that took this hasn’t uploaded it yet. It will appear once it does.',
    },
    offline: { label: 'Offline', message: 'Connect to download this photo in full.' },
    paused: { label: 'Paused', message: 'This photo will download when sharing resumes.' },
    failed: { label: 'Didn’t load', message: 'This photo didn’t download.' },
  },
  viewer: { older: 'Older photo', newer: 'Newer photo', zoomIn: 'Zoom in', zoomOut: 'Zoom out' },
  comparison: {
    title: 'Compare',
    earlier: 'Earlier',
    later: 'Later',
    interval: '{{duration}} apart',
    sameTime: 'Under a minute apart',
    choose: 'Compare with',
  },
};
