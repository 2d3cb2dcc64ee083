export const FULL_REMOVAL_FADE_PCT = 95;
export const COVER_UP_FADE_PCT = 70;

/** Values of the optional tattoo fields when a client omits them. */
export const TATTOO_DEFAULTS = {
  priorTreatmentCount: 0,
  goalFadePct: FULL_REMOVAL_FADE_PCT,
  nextVisitDate: null,
};

/** The fields that a client may set on a tattoo. */
export const TATTOO_FIELDS = [
  'name',
  'location',
  'skinType',
  'inkAmount',
  'colors',
  'scarring',
  'layering',
  'startDate',
  ...Object.keys(TATTOO_DEFAULTS),
];
