export const devices = {
  share: 'Share',
  email: 'Email',
  noMailTitle: 'No mail app could be opened',
  noMailMessage: 'You can share the file through another app instead.',
  noMailMessageWithRecipient: 'You can share the file through another app instead. Send it to {{recipient}}',
} as const;

export const deviceErrors = {
  fileMissing: 'Your phone has removed this temporary file. Go back and create it again.',
} as const;
