import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useBarometer } from '~/hooks/useBarometer';
import { useFormat } from '~/hooks/useFormat';
import { useRecording } from '~/hooks/useRecording';
import type { SceneProps } from '~/hooks/useRouter';
import { beginsCode, FACILITIES, findFacility } from '~/lib/indoor/facilities';
import { dotted } from '~/lib/text/format';
import { facilityName } from '~/lib/text/place';
import { changeSettings, useSettingsStore } from '~/store/settings';
import { Banner } from '~/views/components/banner';
import { Button } from '~/views/components/button';
import { Field } from '~/views/components/field';
import { OptionItem } from '~/views/components/list/option';
import { SectionTitle } from '~/views/components/list/sectionTitle';
import { Page } from '~/views/components/page';
import { Inset } from '~/views/components/page/inset';
import { FreeRuns } from '~/views/components/run/freeRuns';
import { AppText } from '~/views/components/text';

export function IndoorSetupScene({ route }: SceneProps<'IndoorSetup'>) {
  const { t } = useTranslation();
  const format = useFormat();
  const { start } = useRecording();
  const noBarometer = useBarometer() === false;
  const [code, setCode] = useState(useSettingsStore(state => state.facilityCode));
  const [tried, setTried] = useState(false);
  const facility = findFacility(code);
  const wanted = code.trim().toLowerCase();
  const named = FACILITIES.filter(hall =>
    facilityName(hall, t, format).toLowerCase().includes(wanted),
  );
  const unknown = !facility && (tried || (named.length === 0 && !beginsCode(code)));
  // Part of a name narrows the list.
  const listed = facility || named.length === 0 ? FACILITIES : named;

  const begin = () => {
    if (!facility) return setTried(true);
    changeSettings({ facilityCode: facility.code });
    void start({ facility, sessionId: route.params.sessionId });
  };

  const footer = (
    <>
      {facility && (
        <AppText testID="hall" weight="bold" maxScale={1.2} centered>
          {dotted([
            facilityName(facility, t, format),
            t('indoor.drop', { drop: format.height(facility.dropM) }),
          ])}
        </AppText>
      )}
      {unknown && !wanted && (
        <AppText role="alert" weight="bold" color="danger" maxScale={1.2} centered>
          {t('indoor.choose')}
        </AppText>
      )}
      <FreeRuns each="lap" />
      <Button huge icon="play" label={t('home.start')} disabled={noBarometer} onPress={begin} />
    </>
  );

  return (
    <Page rows footer={footer}>
      <Inset>
        {noBarometer && <Banner icon="warning-outline" text={t('indoor.noBarometer')} />}
        <Field
          label={t('indoor.code')}
          autoCapitalize="characters"
          value={code}
          error={unknown && wanted ? t('indoor.unknownCode') : undefined}
          onChangeText={typed => {
            setCode(typed);
            setTried(false);
          }}
          onSubmitEditing={() => setTried(true)}
        />
      </Inset>
      <SectionTitle title={t('indoor.lookUp')} />
      <View role="radiogroup" aria-label={t('indoor.lookUp')}>
        {listed.map(hall => (
          <OptionItem
            key={hall.code}
            title={facilityName(hall, t, format)}
            detail={dotted([hall.code, format.drop(hall.dropM)])}
            chosen={hall === facility}
            onPress={() => setCode(hall.code)}
          />
        ))}
      </View>
    </Page>
  );
}
