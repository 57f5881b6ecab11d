import { COMMENT_EDIT_WINDOW_MINUTES } from '@lotmark/domain';

import type { ApiErrorReason } from '../../services/firebase/api-error';

export interface Notice {
  title: string;
  message: string;
}

export const API_ERROR_NOTICES: Record<ApiErrorReason, Notice> = {
  offline: { title: "You're offline", message: 'Connect to the internet and try again.' },
  timeout: {
    title: 'No answer from the server',
    message: 'The connection may be weak. It is safe to try again.',
  },
  unknown: { title: 'Something went wrong', message: 'It is safe to try again.' },
  signedOut: {
    title: 'Your session has expired',
    message: 'Sign in again. Your drafts are still on this phone.',
  },
  notRegistered: {
    title: 'Not registered; ask an organizer',
    message: 'This Google account has no access to Lotmark yet.',
  },
  deactivated: { title: 'Your account was deactivated', message: 'Ask an organizer to reactivate it.' },
  staleClaims: { title: 'Your role has changed', message: 'Try again in a moment.' },
  forbidden: {
    title: "You can't do this any more",
    message: 'The job was reassigned, or your role has changed.',
  },
  invalidRequest: {
    title: "The server didn't accept these values",
    message: 'Check each field, or update the app.',
  },
  requestIdReused: {
    title: 'Your earlier values were already saved',
    message: 'The first attempt reached the server after all.',
  },
  versionConflict: {
    title: 'Updated by someone else',
    message: 'The job was reloaded. Check your values and save again.',
  },
  invalidTransition: { title: 'Updated by someone else', message: 'The job has moved on to another step.' },
  invalidInspection: {
    title: "The server didn't accept the inspection",
    message: 'Edit it and submit it again.',
  },
  missingPhotos: { title: "Some photos didn't arrive", message: 'They are being sent again.' },
  photoInUse: { title: "This photo can't be removed", message: 'It is part of a submitted inspection.' },
  invalidSelection: {
    title: 'That choice is no longer available',
    message: 'The person or branch was changed. Choose again.',
  },
  overrunNotConfirmed: {
    title: 'The price is over the maximum',
    message: 'Save again to confirm the overrun.',
  },
  paymentNoteRequired: {
    title: 'A note is needed',
    message: 'Explain why the amount differs from the final price.',
  },
  commentLocked: {
    title: "This comment can't be changed any more",
    message: `Comments can be changed for ${COMMENT_EDIT_WINDOW_MINUTES} minutes.`,
  },
  emailTaken: {
    title: 'This e-mail address is already registered',
    message: 'Find it under Users to edit or reactivate it.',
  },
  branchNameTaken: {
    title: 'This branch already exists',
    message: 'Choose it from the list, or use another name.',
  },
  selfLockout: { title: "You can't remove your own access", message: 'Ask another organizer to do it.' },
};
