import { addDays } from '../../domain/calendarDate';
import { buildReportHtml } from '../../src/report/buildReportHtml';
import { loadReportPhotos } from '../../src/report/loadReportPhotos';

function createTattoo(fadePcts, sessionFields) {
  const sessions = fadePcts.map((fadePct, index) => ({
    id: `session-${index}`,
    photoKey: `photo-${index}`,
    isBaseline: index === 0,
    visitDate: addDays('2026-01-05', 56 * index),
    treatmentCount: Math.min(index, 1),
    isHealing: false,
    status: 'done',
    contrast: 40 * (1 - fadePct / 100),
    fadePct,
    note: '',
    laserNote: '',
    ...sessionFields,
  }));
  return {
    name: 'Rose',
    ...{ location: 'distal_limb', skinType: 2, colors: 'black', inkAmount: 'moderate' },
    ...{ scarring: 'none', layering: 'none', kdScore: 11, startDate: '2026-01-05' },
    priorTreatmentCount: 0,
    goalFadePct: 95,
    sessions,
    forecast: { totalSessions: 5.86, remaining: 4, completionDate: '2026-12-07', confidence: 0.4 },
    head: { seq: 3, hash: 'ab'.repeat(32) },
    syncState: 'synced',
  };
}

const getPhotoDataUri = async (photoKey, size) => `data:${size},${photoKey}`;

async function buildHtml(tattoo, loadPhoto = getPhotoDataUri) {
  const photos = await loadReportPhotos(tattoo.sessions, loadPhoto);
  return buildReportHtml({ tattoo, photos, today: '2026-05-01' });
}

const extractText = (html) => html.replace(/<[^>]+>/g, ' ').replace(/\s+/g, ' ');

it.each([
  'Faded 64.0% Since the first photo',
  'Sessions so far 2',
  'Sessions remaining 4 40% confidence',
  'Estimated finish Dec 7, 2026',
  'Kirby-Desai estimate 11 points, 9–14 sessions',
  'Session 1 · Mar 2, 2026 40.0% faded Laser settings: 1064 nm Clinic note: Sore',
  `Ledger head, entry 3 (SHA-256) ${'ab'.repeat(32)}`,
  'not a medical device',
])('states %j', async (text) => {
  const html = await buildHtml(createTattoo([0, 40, 64], { note: 'Sore', laserNote: '1064 nm' }));

  expect(extractText(html)).toContain(text);
});

it.each([
  ['a perfect fit', { confidence: 1 }, 'Sessions remaining 4 99% confidence'],
  ['a very slow fit', { remaining: 2994 }, 'Sessions remaining 99+ '],
])('caps the figures of %s as the app does', async (_description, changes, text) => {
  const tattoo = createTattoo([0, 40, 64]);
  const html = await buildHtml({ ...tattoo, forecast: { ...tattoo.forecast, ...changes } });
  expect(extractText(html)).toContain(text);
});

it('draws one point of the curve for each measurement', async () => {
  expect((await buildHtml(createTattoo([0, 40, 64]))).match(/<circle/g)).toHaveLength(3);
});

it('keeps the name and the notes as text', async () => {
  const text = '</title><i>"Tom" & \'Jo\'';

  const html = await buildHtml({
    ...createTattoo([0], { note: text, laserNote: text }),
    name: text,
  });

  expect(html).not.toContain('<i>');
  expect(html.split('&lt;/title&gt;&lt;i&gt;&quot;Tom&quot; &amp; &#39;Jo&#39;')).toHaveLength(5);
});

it('lists 100 sessions with 2 full photos and 24 thumbnails', async () => {
  const html = await buildHtml(
    createTattoo(Array.from({ length: 100 }, (_, index) => index * 0.9)),
  );

  expect(html.match(/class="row session"/g)).toHaveLength(100);
  expect(html.match(/data:full,[\w-]+/g)).toEqual(['data:full,photo-0', 'data:full,photo-99']);
  expect(html.match(/data:thumbnail/g)).toHaveLength(24);
});

it('says when the head hash does not cover unsent changes', async () => {
  const html = await buildHtml({ ...createTattoo([0, 40]), syncState: 'pending' });

  expect(extractText(html)).toContain(
    'Changes that hadn’t been uploaded yet aren’t covered by it.',
  );
});

it('is built for a tattoo without photos', async () => {
  const html = await buildHtml({
    ...createTattoo([]),
    forecast: null,
    head: { seq: 0, hash: '0' },
  });

  expect(extractText(html)).toContain('Faded – Not measured yet');
});

it('marks a photo that the server does not have yet', async () => {
  const html = await buildHtml(createTattoo([0]), () => Promise.reject({ status: 404 }));

  expect(extractText(html)).toContain('No photo');
});

it('fails rather than leave out a photo that could not be downloaded', async () => {
  const rejectDownload = () => Promise.reject({ status: null, code: 'network_error' });

  await expect(buildHtml(createTattoo([0]), rejectDownload)).rejects.toMatchObject({
    code: 'network_error',
  });
});
