import type { SceneProps } from '~/hooks/useRouter';
import { Page } from '~/views/components/page';
import { SettingOptions } from '~/views/components/settingOptions';

export function PickerScene({ route, navigation }: SceneProps<'Picker'>) {
  return (
    <Page rows>
      <SettingOptions setting={route.params.setting} onChosen={navigation.goBack} />
    </Page>
  );
}
