export const DEMO_PASSWORD = 'fadeline-demo';

/**
 * @typedef {object} AccountDescription
 * @property {string} email
 * @property {'none' | 'active' | 'lapsed'} subscription
 * @property {import('./demoApi.js').TattooDescription[]} tattoos
 */

/** Returns the `laserNote` and `cost` of a treatment. `fluence` is in J/cm². */
function describeTreatment(fluence, spotSizeMm, priceUsd) {
  return {
    laserNote: `Picosecond 1064 nm, ${fluence.toFixed(1)} J/cm², ${spotSizeMm} mm spot`,
    cost: { amountMinor: priceUsd * 100, currency: 'USD' },
  };
}

const LONG_SERIES_TATTOO = {
  name: 'Forearm peonies',
  design: 'peony',
  skinType: 2,
  inkAmount: 'significant',
  daysUntilNextVisit: 31,
  sessions: [
    { daysAgo: 459, fadePct: 0, note: 'Consultation and patch test. The ink is nine years old.' },
    {
      daysAgo: 410,
      fadePct: 15,
      ...describeTreatment(1.8, 6, 180),
      note: 'Stung less than I feared. Swollen for two days.',
    },
    {
      daysAgo: 361,
      fadePct: 28,
      ...describeTreatment(2, 6, 180),
      note: 'Shading is lifting.',
      correctedNote: 'The shading in the petals is lifting first.',
    },
    { daysAgo: 315, fadePct: 37, ...describeTreatment(2.4, 5, 180) },
    {
      daysAgo: 266,
      fadePct: 48,
      ...describeTreatment(2.8, 5, 180),
      note: 'Two small blisters, gone within a week.',
    },
    {
      daysAgo: 210,
      fadePct: 54,
      ...describeTreatment(3.2, 5, 180),
      note: 'Waited an extra week for a tan to fade.',
    },
    { daysAgo: 164, fadePct: 62, ...describeTreatment(3.6, 4, 160) },
    {
      daysAgo: 116,
      fadePct: 66,
      ...describeTreatment(4, 4, 160),
      note: 'The outlines have started to break up.',
    },
    { daysAgo: 67, fadePct: 72, ...describeTreatment(4.4, 4, 160) },
    {
      daysAgo: 18,
      fadePct: 76,
      ...describeTreatment(4.8, 4, 160),
      note: 'Wore short sleeves all week and forgot it was there.',
    },
  ],
};

const REACHED_GOAL_TATTOO = {
  name: 'Luna moth',
  design: 'moth',
  location: 'proximal_limb',
  skinType: 5,
  goalFadePct: 70,
  sessions: [
    { daysAgo: 304, fadePct: 0, note: 'Only needs to be light enough for a cover-up.' },
    { daysAgo: 248, fadePct: 24, ...describeTreatment(1.4, 6, 150) },
    { daysAgo: 192, fadePct: 42, ...describeTreatment(1.6, 6, 150) },
    {
      daysAgo: 134,
      fadePct: 55,
      ...describeTreatment(2, 6, 150),
      note: 'No change in skin tone so far.',
    },
    { daysAgo: 80, fadePct: 65, ...describeTreatment(2.2, 5, 150) },
    {
      daysAgo: 24,
      fadePct: 75,
      ...describeTreatment(2.6, 5, 150),
      note: 'Ready for the new design once the skin has rested.',
    },
  ],
};

const MIDWAY_TATTOO = {
  name: 'Swallow',
  design: 'swallow',
  location: 'proximal_limb',
  skinType: 1,
  colors: 'multicolor',
  priorTreatmentCount: 2,
  sessions: [
    { daysAgo: 157, fadePct: 15, note: 'First photo, two treatments in.' },
    { daysAgo: 106, fadePct: 32, note: 'The red is going faster than the blue.' },
    { daysAgo: 54, fadePct: 44 },
    {
      daysAgo: 3,
      fadePct: 46,
      isHealing: true,
      note: 'Taken straight after the laser. Warm and a little puffy.',
    },
  ],
};

const STALLED_TATTOO = {
  name: 'Mountains and compass from the road trip',
  design: 'compass',
  skinType: 6,
  scarring: 'minimal',
  sessions: [
    { daysAgo: 440, fadePct: 0 },
    { daysAgo: 378, fadePct: 17, note: 'Starting on a gentle setting.' },
    { daysAgo: 315, fadePct: 29 },
    { daysAgo: 254, fadePct: 30 },
    { daysAgo: 190, fadePct: 31 },
    { daysAgo: 128, fadePct: 31, note: 'Looks the same as last time. Ask about a longer break.' },
  ],
};

/** @type {AccountDescription[]} */
export const DEMO_ACCOUNTS = [
  {
    email: 'subscriber@example.com',
    subscription: 'active',
    tattoos: [LONG_SERIES_TATTOO, REACHED_GOAL_TATTOO, MIDWAY_TATTOO, STALLED_TATTOO],
  },
  {
    email: 'free@example.com',
    subscription: 'none',
    tattoos: [
      {
        name: 'Calf mandala',
        design: 'mandala',
        skinType: 4,
        sessions: [
          { daysAgo: 180, fadePct: 0, note: 'Before the first treatment.' },
          { daysAgo: 124, fadePct: 19, ...describeTreatment(1.6, 6, 200) },
          {
            daysAgo: 68,
            fadePct: 33,
            ...describeTreatment(1.8, 6, 200),
            note: 'Itchy in the second week.',
          },
          {
            daysAgo: 12,
            fadePct: 46,
            ...describeTreatment(2.2, 5, 200),
            note: 'The dotwork is much lighter.',
          },
        ],
      },
    ],
  },
  {
    email: 'lapsed@example.com',
    subscription: 'lapsed',
    tattoos: [
      {
        name: 'Fern',
        design: 'fern',
        skinType: 3,
        sessions: [
          { daysAgo: 142, fadePct: 0 },
          { daysAgo: 86, fadePct: 21 },
          { daysAgo: 30, fadePct: 37 },
        ],
      },
      {
        name: 'Compass',
        design: 'compass',
        skinType: 3,
        sessions: [
          { daysAgo: 86, fadePct: 0 },
          { daysAgo: 30, fadePct: 18 },
        ],
      },
    ],
  },
  { email: 'empty@example.com', subscription: 'none', tattoos: [] },
];
