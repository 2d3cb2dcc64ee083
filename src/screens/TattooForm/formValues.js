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

/**
 * Unchanged fields are left out so that an edit keeps what another device changed meanwhile.
 * @param {object} initialValues
 * @param {object} values
 * @returns {object}
 */
export function getChangedValues(initialValues, values) {
  return Object.fromEntries(
    Object.entries(values).filter(([field, value]) => value !== initialValues[field]),
  );
}
