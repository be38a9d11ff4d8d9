import { createServer, mergeConfig } from 'vite';
import { addressGeocoder } from '../server/features/geocoding/geocoder.js';
import { systemClock } from '../server/platform/clock.js';
import { CommandError, exitWithError } from '../server/platform/errors.js';
import { loadEnvironment, readSettings } from '../server/platform/settings.js';
import { startServer } from '../server/start.js';
import { createAccountsPlugin } from './accountsPlugin.js';
import { getDatabaseUrl, ensureDatabase } from './database.js';
import { requireFreePort } from './ports.js';
import { createPushPlugin } from './pushPlugin.js';
import { fixedGeocoder } from './standIns/geocoder.js';
import { createMailbox } from './standIns/mailbox.js';
import { DEMO_AREA, seedDemoTown } from './town/index.js';
import { markEmptyDatabaseAsDemo } from './town/steps.js';
import {
  createApiProxy,
  createPreviewLogger,
  createViteConfig,
} from './viteConfig.js';

const HOST = '127.0.0.1';

const readDevSettings = env =>
  readSettings({
    ...DEMO_AREA,
    PUBLIC_URL: `http://localhost:${env.PORT || 3000}`,
    SMTP_URL: 'smtp://localhost',
    MAIL_FROM: 'Civar <hello@civar.example>',
    CONTACT_EMAIL: 'hello@civar.example',
    ...env,
    HOST,
    DATABASE_URL: getDatabaseUrl(),
  });

/** Injects the area's centre into the page for the location stand-in. */
const createAreaCenterPlugin = center => ({
  name: 'area-centre',
  transformIndexHtml: () => [
    {
      tag: 'script',
      children: `window.areaCenter = ${JSON.stringify(center)}`,
    },
  ],
});

async function startPreview(port, { url, services }, isDemo) {
  const vite = await createServer(
    mergeConfig(createViteConfig('development'), {
      customLogger: createPreviewLogger(),
      plugins: [
        createAreaCenterPlugin(services.area.center),
        createAccountsPlugin(services, isDemo),
        createPushPlugin(services),
      ],
      server: {
        host: HOST,
        port,
        strictPort: true,
        proxy: createApiProxy(url),
      },
    }),
  );
  await vite.listen().catch(error => {
    throw new CommandError(`PREVIEW_PORT cannot be used: ${error.message}.`);
  });
  vite.warmupRequest('/main.js');
  return `http://localhost:${vite.httpServer.address().port}`;
}

async function main() {
  const env = loadEnvironment();
  const settings = readDevSettings(env);
  const previewPort = Number(env.PREVIEW_PORT || 5173);
  await requireFreePort('PORT', settings.PORT, HOST);
  await requireFreePort('PREVIEW_PORT', previewPort, HOST);
  await ensureDatabase(settings.DATABASE_URL);
  const isDemo = await markEmptyDatabaseAsDemo(settings.DATABASE_URL);
  console.log(
    isDemo
      ? 'Preparing the demo town…'
      : 'This database is not the demo’s, so no demo data or logins are added.',
  );
  if (!isDemo && !env.AREA_CENTER) {
    console.log(
      'Set AREA_NAME, AREA_CENTER and AREA_PHONE_CODE in server/.env to replace the demo town’s.',
    );
  }

  const server = await startServer({
    settings,
    clock: systemClock,
    geocoder: isDemo ? fixedGeocoder : addressGeocoder,
    mailer: createMailbox(),
    logging: { level: 'warn' },
  });
  if (isDemo) {
    await seedDemoTown(server.services);
  }
  const preview = await startPreview(previewPort, server, isDemo);

  console.log(`Civar is running for ${settings.AREA_NAME}.`);
  console.log(`  App     ${preview}`);
  console.log(`  Server  ${server.url}`);
  console.log('  Admin   npm run dev:admin -- --help');
}

main().catch(exitWithError);
