import { showToast } from './toast';

/** Resolves to whether `write` succeeded, and shows an error toast when it rejects. */
export async function reportSaveFailure(
  write: Promise<unknown>,
): Promise<boolean> {
  try {
    await write;
    return true;
  } catch {
    showToast({ tone: 'error', message: 'Couldn’t save that. Try again.' });
    return false;
  }
}
