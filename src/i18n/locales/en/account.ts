export const account = {
  privacy: 'Privacy policy',
  terms: 'Terms of use and contact',
  delete: 'Delete account',
  deleteTitle: 'Delete your account?',
  deleteMessage:
    'Your posts, photos and alerts are deleted from our server. Your saved gates, reminders and Lost Card are deleted from this phone too. If you bought Pro, you keep it. This cannot be undone.',
  deleteConfirm: 'Delete everything',
  deletion: {
    deleted: 'Your account and its data have been deleted.',
    serverFailed:
      'The server could not be reached, so nothing on this phone was deleted. Check your connection and try again.',
    phoneFailed:
      'Your account was deleted from the server, but some data is still on this phone. Try again.',
  },
} as const;
