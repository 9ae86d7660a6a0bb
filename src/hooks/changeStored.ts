import type { Archive } from '~/lib/storage/types';
import { errorText } from '~/lib/text/errorText';
import { archive } from '~/services';
import { showNotice } from '~/store/notice';
import { runsChanged } from '~/store/runs';

/** Changes what is stored and has the screens read it again. Shows a failure, and gives `false`. */
export async function changeStored(
  change: (archive: Archive) => Promise<void>,
  failure: Parameters<typeof errorText>[1] = 'errors.write',
): Promise<boolean> {
  try {
    await change(archive);
    return true;
  } catch (error) {
    showNotice({ tone: 'error', text: errorText(error, failure), detail: String(error) });
    return false;
  } finally {
    runsChanged();
  }
}
