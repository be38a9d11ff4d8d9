import { useEffect } from 'react';
import { controls, useControls } from '../controls.js';
import { pressBanner } from './notifier.js';

const BANNER_DURATION_MS = 8000;

/** Shows the latest system notification as a banner that can be pressed. */
export default function PushBanner() {
  const { banner } = useControls();
  useEffect(() => {
    if (banner) {
      const hideBanner = () => controls.set({ banner: null });
      const timer = setTimeout(hideBanner, BANNER_DURATION_MS);
      return () => clearTimeout(timer);
    }
  }, [banner]);
  return (
    banner && (
      <button
        className="outside"
        aria-label={`Push: ${banner.title}`}
        onClick={pressBanner}
      >
        <small>Civar · {banner.topicName}</small>
        <strong>{banner.title}</strong>
        {banner.body}
      </button>
    )
  );
}
