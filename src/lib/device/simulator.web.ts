import { getDocumentAsync } from 'expo-document-picker';

import { createSimulator } from '~/lib/replay/simulatorControl';

export const { simulator, feed } = createSimulator(async () => {
  const { assets } = await getDocumentAsync({ base64: false });
  return assets?.[0]?.file;
});
