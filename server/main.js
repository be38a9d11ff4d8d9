import closeWithGrace from 'close-with-grace';
import { addressGeocoder } from './features/geocoding/geocoder.js';
import { systemClock } from './platform/clock.js';
import { exitWithError } from './platform/errors.js';
import { loadEnvironment, readSettings } from './platform/settings.js';
import { createSmtpMailer } from './platform/smtpMailer.js';
import { startServer } from './start.js';

async function main() {
  const settings = readSettings(loadEnvironment());
  const { app, stop } = await startServer({
    settings,
    clock: systemClock,
    geocoder: addressGeocoder,
    mailer: createSmtpMailer(settings),
  });

  closeWithGrace({ delay: 10_000, logger: app.log }, async ({ err }) => {
    if (err) {
      app.log.error({ err }, 'stopping after an uncaught error');
    }
    await stop();
  });
}

main().catch(exitWithError);
