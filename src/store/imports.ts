import type { PickedFile } from '~/lib/ports/files';
import type { ImportReport } from '~/lib/transfer/report';

import { createScreenStore } from './screenStore';

interface ImportsState {
  /** Files that were opened with the app, and wait for their turn. */
  opened: PickedFile[];
  /** Of the last import. */
  report: ImportReport | null;
  /** Whether the skier has yet to be taken to the report, or to its day. */
  isNews: boolean;
}

const NONE: ImportsState = { opened: [], report: null, isNews: false };

export const useImportsStore = createScreenStore(NONE);

export function queueOpened(file: PickedFile): void {
  useImportsStore.setState(({ opened }) => ({ opened: [...opened, file] }));
}

export function forgetImports(): void {
  for (const file of useImportsStore.getState().opened) file.discard();
  useImportsStore.setState(NONE);
}
