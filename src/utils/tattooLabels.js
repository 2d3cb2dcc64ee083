import { isCoverUpGoal } from '../../domain/progress';

/** @typedef {{value: string | number, label: string, description?: string}} AttributeOption */

/**
 * The users' words for each value of each Kirby-Desai attribute.
 * @type {Record<keyof typeof import('../../domain/kirbyDesai').KIRBY_DESAI_POINTS, AttributeOption[]>}
 */
export const ATTRIBUTE_OPTIONS = {
  skinType: [
    { value: 1, label: 'Type I', description: 'Always burns' },
    { value: 2, label: 'Type II', description: 'Usually burns' },
    { value: 3, label: 'Type III', description: 'Sometimes burns' },
    { value: 4, label: 'Type IV', description: 'Tans easily' },
    { value: 5, label: 'Type V', description: 'Rarely burns' },
    { value: 6, label: 'Type VI', description: 'Almost never burns' },
  ],
  location: [
    { value: 'head_neck', label: 'Head or neck' },
    { value: 'upper_trunk', label: 'Chest, shoulder or upper back' },
    { value: 'lower_trunk', label: 'Stomach, hip or lower back' },
    { value: 'proximal_limb', label: 'Upper arm or thigh' },
    { value: 'distal_limb', label: 'Forearm, hand, lower leg or foot' },
  ],
  colors: [
    { value: 'black', label: 'Black only' },
    { value: 'mostly_black_red', label: 'Mostly black, some red' },
    { value: 'black_red_other', label: 'Black and red, a little color' },
    { value: 'multicolor', label: 'Many colors' },
  ],
  inkAmount: [
    { value: 'amateur', label: 'Amateur', description: 'Homemade or stick and poke' },
    { value: 'minimal', label: 'Minimal', description: 'Fine lines or lettering' },
    { value: 'moderate', label: 'Moderate', description: 'Lines with some shading' },
    { value: 'significant', label: 'Heavy', description: 'Dense or solid fill' },
  ],
  scarring: [
    { value: 'none', label: 'No scarring', description: 'Smooth and flat' },
    { value: 'minimal', label: 'Slight', description: 'Barely felt' },
    { value: 'moderate', label: 'Noticeable', description: 'Raised in places' },
    { value: 'significant', label: 'Significant', description: 'Thick or uneven' },
  ],
  layering: [
    { value: 'none', label: 'One tattoo', description: 'Inked on bare skin' },
    { value: 'cover_up', label: 'Two layers', description: 'Covers an older tattoo' },
  ],
};

/**
 * @param {keyof typeof ATTRIBUTE_OPTIONS} attribute
 * @param {string | number} value
 * @returns {string} For example "Upper arm or thigh".
 */
export function getAttributeLabel(attribute, value) {
  return ATTRIBUTE_OPTIONS[attribute].find((option) => option.value === value).label;
}

/**
 * @param {number} goalFadePct
 * @returns {string} "Full removal" or "Cover-up".
 */
export function getGoalLabel(goalFadePct) {
  return isCoverUpGoal(goalFadePct) ? 'Cover-up' : 'Full removal';
}
