import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { renderApp } from '../support/renderApp';

async function openTattoo(isPro) {
  const app = await renderApp({
    account: { isPro, tattoos: [{ name: 'Mom/Dad <3', sessions: [{}, { fadePct: 40 }] }] },
    route: ({ tattoos }) => ['TattooDetail', { tattooId: tattoos[0].id }],
  });
  const tile = await screen.findByRole('button', { name: /^PDF report/ });
  return { ...app, pressReport: () => fireEvent.press(tile) };
}

it('shares a subscriber’s PDF, with the photos and the head hash, under a safe name', async () => {
  const { adapters, server, pressReport } = await openTattoo(true);

  pressReport();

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
  const { navigation, pressReport } = await openTattoo(false);

  pressReport();

  await waitFor(() =>
    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'Paywall',
      params: { feature: 'report' },
    }),
  );
});

it('shows a message when the PDF cannot be made', async () => {
  const { adapters, pressReport } = await openTattoo(true);
  adapters.printing.createPdf.mockRejectedValue(new Error('PDF not rendered'));

  pressReport();

  expect(await screen.findByText('Something went wrong. Please try again.')).toBeOnTheScreen();
});
