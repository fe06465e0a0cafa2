import { notifications } from '@mantine/notifications';
import { UnreachableError } from '@safety/client/api';
import { Problem } from '@safety/core/problem';

export function describeError(error: unknown): string {
  if (error instanceof Problem) return error.message;
  if (error instanceof UnreachableError)
    return 'Can’t reach the server. Check your connection and try again.';
  return 'Something went wrong. Reload the page and try again.';
}

export function notifySuccess(message: string): void {
  notifications.show({ message, color: 'safe', role: 'status' });
}

/** Stays until it is dismissed, so that a failure is never missed. */
export function notifyError(error: unknown): void {
  notifications.show({ message: describeError(error), color: 'danger', autoClose: false });
}
