import { controls } from '../controls.js';
import DatePicker from './DatePicker.js';
import DrawnMap from './DrawnMap.js';
import Gradient from './Gradient.js';
import { links } from './links.js';
import { location } from './location.js';
import { notifier } from './notifier.js';
import { pickers } from './pickers.js';
import { push } from './push.js';
import RefreshControl from './RefreshControl.js';
import { storage, tokens } from './storage.js';
import { connectivity, system } from './system.js';

export const browserDevice = {
  serverUrl: window.location.origin,
  platform: 'ios',
  storage,
  tokens,
  connectivity,
  system,
  location,
  links,
  pickers,
  notifier,
  push,
  views: {
    DatePicker,
    Gradient,
    RefreshControl,
    Map: controls.get().map === 'none' ? null : DrawnMap,
  },
};
