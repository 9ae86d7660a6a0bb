import type { TFunction } from 'i18next';

import type { Facility } from '~/model/facility';

import type { Format } from './format';

export function facilityName(facility: Facility, t: TFunction, format: Format): string {
  return facility.name ?? t('indoor.anyHall', { drop: format.height(facility.dropM) });
}
