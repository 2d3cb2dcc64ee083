import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { ErrorBoundary } from '../../src/components/ErrorBoundary';
import { ServicesContext } from '../../src/hooks/useServices';
import { pressControl } from '../support/userActions';

const RENDER_ERROR = new Error('Render failed');

function renderFailingContent() {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const captureError = jest.fn();
  const Content = jest.fn(() => {
    throw RENDER_ERROR;
  });
  render(
    <ServicesContext value={{ adapters: { crashReports: { captureError } } }}>
      <ErrorBoundary>
        <Content />
      </ErrorBoundary>
    </ServicesContext>,
  );
  return { captureError, Content };
}

test('reports a rendering error once', () => {
  const { captureError } = renderFailingContent();
  expect(captureError.mock.calls).toEqual([[RENDER_ERROR]]);
});

test('offers a way back to the app', async () => {
  const { Content } = renderFailingContent();
  Content.mockImplementation(() => <Text>Tattoos</Text>);
  await pressControl('Back to the start');
  expect(screen.getByText('Tattoos')).toBeOnTheScreen();
});
