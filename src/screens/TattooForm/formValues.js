import { TATTOO_DEFAULTS, TATTOO_FIELDS } from '../../../domain/tattoo';
import { getToday } from '../../utils/dates';
import { pickFields } from '../../utils/pickFields';

/**
 * @param {import('../../stores/tattooView').TattooView | undefined} tattoo
 * @returns {object} Every field of `TATTOO_FIELDS`. A new tattoo has no location or skin type.
 */
export function getInitialValues(tattoo) {
  if (tattoo) return pickFields(tattoo, TATTOO_FIELDS);
  return {
    name: '',
    location: null,
    skinType: null,
    inkAmount: 'moderate',
    colors: 'black',
    scarring: 'none',
    layering: 'none',
    startDate: getToday(),
    ...TATTOO_DEFAULTS,
  };
}
