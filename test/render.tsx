import { render } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { i18n } from '~/lib/i18n';

/** Renders a view as on an iPhone, inside the providers that it needs. */
export function renderView(view) {
  return render(
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
      <I18nextProvider i18n={i18n}>{view}</I18nextProvider>
    </SafeAreaInsetsContext>,
  );
}
