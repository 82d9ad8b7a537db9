export const devices = {
  share: 'Share',
  email: 'Email',
  noMailTitle: 'No mail app could be opened',
  noMailMessage: 'You can share the file through another app instead.',
  noMailMessageWithRecipient: 'You can share the file through another app instead. Send it to {{recipient}}',
  addFromContacts: 'Add from contacts',
  contactsDenied:
    'The app is not allowed to read your contacts. Type the details here, or allow it in your phone’s settings.',
  takePhoto: 'Take a photo',
  chooseImage: 'Choose from library',
  preparingImage: 'Preparing the picture',
  photo: {
    add: 'Add photo',
    change: 'Change photo',
    remove: 'Remove photo',
    view: 'View photo',
    hint: 'Shown in lists and your catalogue',
  },
  logo: {
    add: 'Add logo',
    change: 'Change logo',
    remove: 'Remove logo',
    hint: 'Printed at the top of the page',
  },
  stamp: {
    add: 'Add stamp',
    change: 'Change stamp',
    remove: 'Remove stamp',
    hint: 'Printed beside the signature',
  },
  attachments: 'Photo and data sheet',
  datasheet: {
    title: 'Data sheet',
    attach: 'Attach data sheet',
    hint: 'A PDF file',
    open: 'Open data sheet',
    remove: 'Remove data sheet',
    removeTitle: 'Remove the data sheet?',
    removeAction: 'Remove',
    attached: 'Data sheet attached',
    removed: 'Data sheet removed',
  },
} as const;

export const deviceErrors = {
  fileMissing: 'Your phone has removed this temporary file. Go back and create it again.',
  cameraDenied:
    'The app is not allowed to take photos. Allow it in your phone’s settings, or choose a picture from your library.',
  imageInvalid: 'This file is not a picture, or it is damaged. Choose a JPEG or PNG picture.',
  datasheetInvalid: '“{{name}}” is not a PDF, or it is incomplete. Choose another file.',
  datasheetTooLarge: '“{{name}}” is too large. A data sheet can be up to {{maxMegabyteCount}} MB.',
} as const;
