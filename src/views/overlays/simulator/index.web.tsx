import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useStore } from 'zustand';

import { useTheme } from '~/hooks/useTheme';
import { simulatedBilling } from '~/lib/device/billing';
import { simulator } from '~/lib/device/simulator';
import { SCENARIO_NAMES } from '~/sim/scenarios';
import { useLiveStore } from '~/store/live';
import { showNotice } from '~/store/notice';
import { SIZES, SPACE } from '~/util/theme';
import { Icon } from '~/views/components/icon';
import { Column, Line } from '~/views/components/stack';
import { Tappable } from '~/views/components/tappable';
import { AppText } from '~/views/components/text';

import { Chip, ChipGroup } from './chips';

const RATES = [1, 4, 20, 100, 1000];
const STORE_ANSWERS = ['success', 'cancel', 'failure', 'slow', 'pending'] as const;

// Both exist in the browser, the only place where this file is bundled.
const sensors = simulator!;
const store = simulatedBilling!;

/** Marks the browser's sensors and store as simulated, and steers them. */
export function SimulatorPanel() {
  const { t } = useTranslation();
  const idle = useLiveStore(state => state.status === 'idle');
  const [open, setOpen] = useState(false);
  const [storeAnswer, setStoreAnswer] = useState(store.behaviour);
  const { scenario, fileName, rate, locationDenied } = useStore(sensors.store);
  const playing = scenario === 'file' ? fileName : t(`simulator.scenario.${scenario}`);
  const loadFile = () =>
    sensors
      .loadFile()
      .catch((error: Error) =>
        showNotice({ tone: 'error', text: t('simulator.badTrace'), detail: error.message }),
      );
  const answerWith = (behaviour: typeof storeAnswer) =>
    setStoreAnswer(Object.assign(store, { behaviour }).behaviour);

  return (
    <Column testID="simulator" style={{ backgroundColor: useTheme().simulator, maxHeight: '60%' }}>
      <Line style={{ paddingLeft: SPACE.m }}>
        <Tappable aria-expanded={open} onPress={() => setOpen(!open)} style={{ flex: 1 }}>
          <Line grow>
            <Icon
              name={open ? 'chevron-up' : 'chevron-down'}
              color="onBrand"
              size={SIZES.icon * 0.8}
            />
            <AppText size="small" maxScale={1} color="onBrand">
              {t('simulator.title', { playing, rate })}
            </AppText>
          </Line>
        </Tappable>
        <Chip
          label={t('simulator.injectFall')}
          disabled={idle}
          onPress={() => sensors.injectFall()}
        />
      </Line>
      {open && (
        <ScrollView contentContainerStyle={{ padding: SPACE.m, gap: SPACE.s }}>
          <ChipGroup title={t('simulator.nextRun')}>
            {SCENARIO_NAMES.map(name => (
              <Chip
                key={name}
                label={t(`simulator.scenario.${name}`)}
                on={name === scenario}
                onPress={() => sensors.choose(name)}
              />
            ))}
            <Chip label={t('simulator.loadTrace')} on={scenario === 'file'} onPress={loadFile} />
            <Chip
              label={t('simulator.denyLocation')}
              on={locationDenied}
              onPress={() => sensors.setLocationDenied(!locationDenied)}
            />
          </ChipGroup>
          <ChipGroup title={t('simulator.rate')}>
            {RATES.map(times => (
              <Chip
                key={times}
                label={t('simulator.times', { times })}
                on={times === rate}
                onPress={() => sensors.setRate(times)}
              />
            ))}
          </ChipGroup>
          <ChipGroup title={t('simulator.store')}>
            {STORE_ANSWERS.map(answer => (
              <Chip
                key={answer}
                label={t(`simulator.answer.${answer}`)}
                on={answer === storeAnswer}
                onPress={() => answerWith(answer)}
              />
            ))}
          </ChipGroup>
        </ScrollView>
      )}
    </Column>
  );
}
