import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '~/hooks/useFormat';
import { useStored } from '~/hooks/useStored';
import { standingOn } from '~/lib/days/findings';
import { dotted } from '~/lib/text/format';
import type { DescentRef } from '~/model/day';
import { LinkItem } from '~/views/components/list/link';
import { SectionTitle } from '~/views/components/list/sectionTitle';

const MOST_RECENT = 3;

/** The latest other times on a descent's piste, the best and the first. */
export function SamePiste({ of, onChoose }: { of: DescentRef; onChoose(other: DescentRef): void }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { data: piste } = useStored(useCallback(archive => archive.piste(of), [of]));
  const standing = piste && standingOn(piste.visits, of);
  if (!standing || piste.visits.length < 2) return null;

  const others = piste.visits.filter(visit => visit !== standing.own);
  const offered = others
    .filter((visit, i) => i === 0 || visit === standing.rival || i >= others.length - MOST_RECENT)
    .reverse();

  return (
    <>
      <SectionTitle title={piste.name || t('piste.title')} />
      {offered.map(visit => (
        <LinkItem
          key={`${visit.runId} ${visit.startT}`}
          testID="visit-row"
          title={dotted([format.day(visit.day), format.clock(visit.startT, visit.utcOffsetMin)])}
          detail={dotted([
            t('piste.nth', { count: piste.visits.indexOf(visit) + 1, ordinal: true }),
            `${t('live.max')}\u00a0${format.speed(visit.maxSpeedMs)}`,
          ])}
          value={visit.score === null ? undefined : format.number(visit.score)}
          subvalue={t('run.score')}
          onPress={() => onChoose({ runId: visit.runId, t: visit.t })}
        />
      ))}
    </>
  );
}
