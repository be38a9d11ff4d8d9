import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

// Each of these starts an unused renderer process for every browser context.
const UNUSED_FEATURES = [
  'SpareRendererForSitePerProcess',
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxPopup',
];

// Chromium reads only the last --disable-features, so ours repeats the entries
// of Playwright's that affect navigation or make background requests.
const PLAYWRIGHT_DISABLED_FEATURES = [
  'AimEnabled',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
];

const LAUNCH_ARGUMENTS = [
  '--disable-gpu',
  '--disable-quic',
  `--disable-features=${[...UNUSED_FEATURES, ...PLAYWRIGHT_DISABLED_FEATURES].join()}`,
];

export const DEVICE_OPTIONS = {
  viewport: { width: 390, height: 844 },
  locale: 'en-GB',
  // Differs from the area's zone, to expose any use of the device's zone.
  timezoneId: 'America/Los_Angeles',
};

export function getLaunchOptions(extraArguments = []) {
  const executablePath =
    process.env.CHROMIUM_PATH ||
    process.env.PATH.split(delimiter)
      .flatMap(directory => EXECUTABLE_NAMES.map(name => join(directory, name)))
      .find(existsSync);
  if (!executablePath) {
    throw new Error(
      'Chromium is not on PATH. Install it, or set CHROMIUM_PATH.',
    );
  }
  return { executablePath, args: [...LAUNCH_ARGUMENTS, ...extraArguments] };
}
