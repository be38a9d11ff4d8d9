import { offsetPoint } from '../../town/offset.js';
import { controls } from '../controls.js';

/** Set by the dev server or the test driver. */
const getAreaCenter = () => window.areaCenter;

export const location = {
  async locate({ ask }) {
    const {
      location: status,
      spot,
      accuracy,
      locationPrompts,
    } = controls.get();
    if (ask) {
      controls.set({ locationPrompts: locationPrompts + 1 });
    }
    return status === 'found'
      ? {
          status,
          position: { ...offsetPoint(getAreaCenter(), spot), accuracy },
        }
      : { status };
  },
};
