import { useTranslation } from 'react-i18next';

import type { DayDescent } from '~/lib/days/descents';

import { Stepper } from '../stepper';

interface Props {
  series: DayDescent[];
  number: number;
  title: string;
  onChoose(descent: DayDescent): void;
}

export function DescentStepper({ series, number, title, onChoose }: Props) {
  const { t } = useTranslation();
  const goTo = (wanted: number) => {
    const found = series.find(other => other.number === wanted);
    return found && (() => onChoose(found));
  };
  return (
    <Stepper
      title={title}
      back={{ label: t('descent.previous'), onPress: goTo(number - 1) }}
      on={{ label: t('descent.next'), onPress: goTo(number + 1) }}
    />
  );
}
