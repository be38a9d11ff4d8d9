import { createRoot } from 'react-dom/client';
import { enableScreens } from 'react-native-screens';
import App from '../../App.js';
import logo from '../../assets/art/mark.svg';
import { controls } from './controls.js';
import { browserDevice } from './device/index.js';
import OpenedNotice from './device/OpenedNotice.js';
import { simulate } from './device/push.js';
import PushBanner from './device/PushBanner.js';
import Panel from './panel/Panel.js';
import './fonts.css';
import './frame.css';

// Enabled by default on native platforms; it detaches inactive screens.
enableScreens();
window.preview = { ...controls, simulate };
document.querySelector('link[rel=icon]').href = logo;

createRoot(document.getElementById('app')).render(
  <>
    <App device={browserDevice} />
    <OpenedNotice />
    <PushBanner />
  </>,
);
createRoot(document.getElementById('panel')).render(<Panel />);
