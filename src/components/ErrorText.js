import { useAnnouncement } from '../hooks/useAnnouncement';
import { AppText } from './AppText';

/**
 * A validation error, which a screen reader speaks. Renders nothing without a `message`.
 * @param {Parameters<typeof AppText>[0] & {message?: string | null}} props
 */
export function ErrorText({ message, ...textProps }) {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <AppText role="alert" variant="small" color="error" {...textProps}>
      {message}
    </AppText>
  );
}
