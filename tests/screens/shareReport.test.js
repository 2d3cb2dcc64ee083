import { screen, waitFor } from '@testing-library/react-native';

import { renderTattooDetail } from '../support/renderTattooDetail';
import { pressControl } from '../support/userActions';

const openTattoo = (isPro) =>
  renderTattooDetail({ isPro, name: 'Mom/Dad <3', sessions: [{}, { fadePct: 40 }] });

it('shares a subscriber’s PDF, with the photos and the head hash, under a safe name', async () => {
  const { adapters, server } = await openTattoo(true);

  await pressControl(/^PDF report/);

  await waitFor(() =>
    expect(adapters.sharing.shareFile).toHaveBeenCalledWith({
      uri: 'file:///cache/report.pdf',
      mimeType: 'application/pdf',
      fileName: expect.stringMatching(/^Fadeline report Mom Dad 3 [\d-]{10}\.pdf$/),
    }),
  );
  const [html] = adapters.printing.createPdf.mock.lastCall;
  expect(html).toContain(server.rows.entries[1].hash);
  expect(html.match(/src="data:image\/jpeg;base64,/g)).toHaveLength(4);
});

it('leads a free user to the Paywall', async () => {
  const { navigation } = await openTattoo(false);

  await pressControl(/^PDF report/);

  await waitFor(() =>
    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'Paywall',
      params: { feature: 'report' },
    }),
  );
});

it('shows a message when the PDF cannot be made', async () => {
  const { adapters } = await openTattoo(true);
  adapters.printing.createPdf.mockRejectedValue(new Error('PDF not rendered'));

  await pressControl(/^PDF report/);

  expect(await screen.findByText('Something went wrong. Please try again.')).toBeOnTheScreen();
});
