import { sql } from 'kysely';
import { getDemoId, storeDemoImage } from '../../dev/town/fixtures.js';
import { DEMO_ACCOUNTS, seedMembers } from '../../dev/town/members.js';
import { seedPendingEdits } from '../../dev/town/pendingEdits.js';
import { hotels } from '../../dev/town/places/hotels.js';
import { CREATE_STEPS_TABLE } from '../../dev/town/steps.js';
import { addPlace } from '../support/factories/guide.js';
import { signIn } from '../support/factories/members.js';
import { test } from './fixtures.js';

const createPrefixPattern = text => RegExp(`^${text}`);

async function seedAndSignIn(server, role) {
  await sql.raw(CREATE_STEPS_TABLE).execute(server.db);
  const { at, art, ...hotel } = hotels[0];
  await addPlace(server, 'hotel', {
    ...hotel,
    id: getDemoId(hotel.name),
    photos: await Promise.all(
      art.slice(0, 2).map(name => storeDemoImage(server.services, name)),
    ),
  });
  await seedMembers(server.services);
  await seedPendingEdits(server.services);
  return signIn(server, { id: getDemoId(DEMO_ACCOUNTS[role]) });
}

test('managing places as an admin', async ({
  server,
  app,
  takeScreenshot,
  t,
}) => {
  const admin = await seedAndSignIn(server, 'admin');
  await addPlace(server, 'hotel', {
    name: 'Abdülkadir Hacımustafaoğlu Cumhuriyet Meydanı Termal Konukevi ve Kongre Merkezi',
    status: 'draft',
  });
  const pressButton = key => app.getButton(t(key)).click();
  const openTile = key =>
    app.getButton(createPrefixPattern(`${t(key)}:`)).click();
  await app.open({ as: admin });
  await app.getTab(t('tabs.profile')).click();
  await pressButton('manage.title');
  await takeScreenshot('manage-hub');

  await openTile('approvals.title');
  await takeScreenshot('manage-edits');
  await app.getButton(/^Kaplıca Otel/).click();
  await takeScreenshot('manage-approval', { height: 1250 });
  await pressButton('approvals.rejected.action');
  await takeScreenshot('manage-reject');
  await pressButton('common.cancel');
  await pressButton('common.back');
  await app.getHeading(t('approvals.title')).waitFor();
  await pressButton('common.back');

  await openTile('manageCategories.title');
  await takeScreenshot('manage-categories');
  await app.getButton(createPrefixPattern(t('categories.hotel.name'))).click();
  await takeScreenshot('manage-category');
  await pressButton('common.back');
  await app.getHeading(t('manageCategories.title')).waitFor();
  await pressButton('common.back');

  await openTile('managePlaces.title');
  await takeScreenshot('manage-places');
  await pressButton('managePlaces.add');
  await pressButton('manage.form.publish');
  await takeScreenshot('manage-place-new');
  await pressButton('common.back');
  await app.getSearchBox(t('manage.list.search')).fill('kaplica otel');
  await app.getButton(/^Kaplıca Otel/).click();
  await pressButton('managePlaces.pin.find');
  await takeScreenshot('manage-place-whole', { height: 2800 });
  await app
    .getButton(/08:00 – 23:30/)
    .first()
    .click();
  await pressButton('managePlaces.hours.addPeriod');
  await takeScreenshot('manage-hours');
  await pressButton('common.done');
  await admin.api.put(`/places/${getDemoId('Kaplıca Otel')}`, {
    hours: null,
  });
  await pressButton('manage.form.save');
  await takeScreenshot('manage-conflict');
  await pressButton('manage.conflict.compare');
  await takeScreenshot('manage-conflict-values');
});

test('managing places as an owner', async ({
  server,
  app,
  takeScreenshot,
  t,
}) => {
  await app.open({ as: await seedAndSignIn(server, 'owner') });
  await app.getTab(t('tabs.profile')).click();
  await takeScreenshot('manage-owner-profile');
  await app.getButton(t('manage.title')).click();
  await takeScreenshot('manage-owner-hub');
  await app.getButton(createPrefixPattern(t('managePlaces.mine'))).click();
  await app.getButton(/^Kaplıca Otel/).click();
  await takeScreenshot('manage-owner-place');
});
