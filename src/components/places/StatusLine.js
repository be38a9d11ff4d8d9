import { useStatusLabel } from '../../hooks/useStatus';
import ThemedText from '../ThemedText';

/** Renders nothing if the opening hours of `place` are unknown. */
export default function StatusLine({ place }) {
  const status = useStatusLabel(place);
  return (
    status && (
      <ThemedText variant="badge" color={status.tone}>
        {status.label}
      </ThemedText>
    )
  );
}
