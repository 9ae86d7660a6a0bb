import type { PickedFile } from '~/lib/ports/files';

/** A browser opens no file with a page. */
export async function onOpened(_listener: (file: PickedFile) => void): Promise<void> {}
