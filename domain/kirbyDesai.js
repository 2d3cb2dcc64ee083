/** Points for each value of each tattoo attribute, in the order that forms list them. */
export const KIRBY_DESAI_POINTS = {
  skinType: { 1: 1, 2: 2, 3: 3, 4: 4, 5: 5, 6: 6 },
  location: { head_neck: 1, upper_trunk: 2, lower_trunk: 3, proximal_limb: 4, distal_limb: 5 },
  colors: { black: 1, mostly_black_red: 2, black_red_other: 3, multicolor: 4 },
  inkAmount: { amateur: 1, minimal: 2, moderate: 3, significant: 4 },
  scarring: { none: 0, minimal: 1, moderate: 3, significant: 5 },
  layering: { none: 0, cover_up: 2 },
};

const SESSION_MARGIN = 2.5;

/**
 * @param {{skinType: number, location: string, colors: string, inkAmount: string,
 *   scarring: string, layering: string}} tattoo
 * @returns {number}
 */
export function computeKirbyDesaiScore(tattoo) {
  return Object.entries(KIRBY_DESAI_POINTS).reduce(
    (score, [attribute, points]) => score + points[tattoo[attribute]],
    0,
  );
}

/**
 * @param {number} kdScore
 * @returns {{min: number, max: number}} The estimated number of treatments.
 */
export function getSessionRange(kdScore) {
  return { min: Math.round(kdScore - SESSION_MARGIN), max: Math.round(kdScore + SESSION_MARGIN) };
}
