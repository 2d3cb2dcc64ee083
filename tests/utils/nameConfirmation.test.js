import { isNameConfirmed } from '../../src/utils/nameConfirmation';

test.each([
  ['case and surrounding spaces', '  forearm ROSE ', 'Forearm rose'],
  ['a curly apostrophe', 'Mom’s name', "Mom's name"],
  ['curly double quotes', '"Hope"', '“Hope”'],
  ['a decomposed accent', 'Jose\u0301', 'José'],
  ['a long dash', 'Rose - left', 'Rose — left'],
  ['an emoji presentation selector', 'Heart \u2764', 'Heart \u2764\ufe0f'],
  ['pasted direction marks', 'ورد', '\u2067\u200fورد\u2069'],
])('accepts a name that differs by %s', (_difference, typedText, name) => {
  expect(isNameConfirmed(typedText, name)).toBe(true);
});

test.each(['', 'Forearm', 'Forearm roses'])('rejects "%s" for "Forearm rose"', (typedText) => {
  expect(isNameConfirmed(typedText, 'Forearm rose')).toBe(false);
});
