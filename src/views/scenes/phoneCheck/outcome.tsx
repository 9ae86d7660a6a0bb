import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '~/hooks/useFormat';
import { openSystemSettings } from '~/lib/device/permissions';
import { type CheckReport, findings, type Heard, type Topic } from '~/lib/diagnosis/findings';
import { useCoachingStore } from '~/store/coaching';
import { Button } from '~/views/components/button';
import { Card } from '~/views/components/card';
import { Icon } from '~/views/components/icon';
import { ListItem } from '~/views/components/list/item';
import { Page } from '~/views/components/page';
import { Inset } from '~/views/components/page/inset';
import { Line } from '~/views/components/stack';
import { AppText } from '~/views/components/text';

const QUESTIONS = ['voice', 'alarm'] as const;

interface Props {
  report: CheckReport;
  onRepeat(): void;
}

/** Asks what only the skier can know, and then gives the findings. */
export function Outcome(props: Props) {
  const { t } = useTranslation();
  const voiceMissing = useCoachingStore(state => state.voiceMissing);
  const [answers, setAnswers] = useState<Partial<Heard>>(voiceMissing ? { voice: false } : {});
  const question = QUESTIONS.find(name => answers[name] === undefined);
  if (!question) return <Findings {...props} heard={{ ...(answers as Heard), voiceMissing }} />;

  const answer = (heard: boolean) => setAnswers({ ...answers, [question]: heard });
  return (
    <Page>
      <Card title={t(`check.ask.${question}`)}>
        <Line>
          <Button
            kind="outline"
            label={t('check.no')}
            onPress={() => answer(false)}
            style={{ flex: 1 }}
          />
          <Button label={t('check.yes')} onPress={() => answer(true)} style={{ flex: 1 }} />
        </Line>
      </Card>
    </Page>
  );
}

function Findings({ report, heard, onRepeat }: Props & { heard: Heard }) {
  const { t } = useTranslation();
  const { number, signed } = useFormat();
  const found = findings(report, heard);
  const count = found.filter(({ flaw }) => flaw).length;
  const { hz, longestGapS, fixDelayS, leftDeg, rightDeg } = report;
  const figures: Partial<Record<Topic, string | false>> = {
    motion: t('check.figure.motion', { accel: number(hz.accel), gyro: number(hz.gyro) }),
    locked: t('check.figure.locked', { seconds: number(longestGapS, 1) }),
    location:
      fixDelayS !== null &&
      t('check.figure.location', { hz: number(hz.fix, 1), seconds: number(fixDelayS, 1) }),
    barometer: hz.baro > 0 && t('check.figure.barometer', { hz: number(hz.baro, 1) }),
    sides: t('check.figure.sides', { left: signed(leftDeg), right: signed(-rightDeg) }),
  };

  return (
    <Page rows>
      <Inset>
        <AppText role="heading" size="title" weight="bold">
          {count > 0 ? t('check.flaws', { count }) : t('check.ready')}
        </AppText>
      </Inset>
      {found.map(({ topic, flaw }) => (
        <ListItem
          key={topic}
          testID={flaw ? 'check-flaw' : 'check-fine'}
          lead={
            <Icon name={flaw ? 'warning' : 'checkmark-circle'} color={flaw ? 'accent' : 'good'} />
          }
          title={t(`check.topic.${topic}`)}
          detail={[flaw ? t(`check.flaw.${flaw}`) : t('check.fine'), figures[topic]]
            .filter(Boolean)
            .join('\n')}
        />
      ))}
      <Inset>
        {count > 0 && <Button label={t('live.openSettings')} onPress={openSystemSettings} />}
        <Button kind="outline" label={t('check.repeat')} onPress={onRepeat} />
      </Inset>
    </Page>
  );
}
