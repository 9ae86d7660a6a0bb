import { createSimulator } from '~/lib/replay/simulatorControl';
import { files } from './files';

export const { simulator, feed } = createSimulator(async () => (await files.pick())[0]);
