import { screen } from '@testing-library/react-native';

import { renderApp } from './renderApp';

/** Contrast ratios 1, 0.6 and 0.36, on 2025-01-06, 2025-03-03 and 2025-04-28. */
export const STEADY_SESSIONS = [{}, { fadePct: 40 }, { fadePct: 64 }];

/** Opens the detail screen of one tattoo, described as for `seedAccount`. */
export async function renderTattooDetail({ isPro = false, olderTattoos = [], ...tattoo }) {
  const result = await renderApp({
    account: { isPro, tattoos: [...olderTattoos, tattoo] },
    route: ({ tattoos }) => ['TattooDetail', { tattooId: tattoos.at(-1).id }],
  });
  await screen.findByLabelText('Edit tattoo');
  return result;
}
