import { createFileName } from '../../src/utils/fileNames';

it.each([
  ['Rose für Zoë 🌹', 'Rose für Zoë 🌹.pdf'],
  ['../Mom/Dad: 100% "me"?', 'Mom Dad 100 me.pdf'],
  ['Two\nlines [left] #2', 'Two lines left 2.pdf'],
  ['Rose\u202efdp.exe', 'Rose fdp exe.pdf'],
])('turns %j into the single path segment %j', (title, fileName) => {
  expect(createFileName(title, 'pdf')).toBe(fileName);
});
