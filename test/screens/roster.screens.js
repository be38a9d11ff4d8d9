import { addCalendarDays } from '@civar/domain/areaTime';
import { addPlaces, addShift } from '../support/factories/guide.js';
import { addAdmin } from '../support/factories/members.js';
import { test } from './fixtures.js';

const ROSTER_TEXT = [
  '25 Ekim Pinar Ecz.',
  '15 Ekim Şifa 18:00-09:00',
  "26 Ekim Güneş (23:00'e kadar)",
  '32.10.2026 Çınar',
  '24 Ekim Çınar 0276 555 01 99',
  '24 Ekim Güneş',
  '27 Ekim Pinar Ecz.',
  '28 Ekim Şifa',
].join('\n');

test.beforeEach(async ({ server, app, t }) => {
  const pharmacies = await addPlaces(server, 'pharmacy', [
    { name: 'Şifa Eczanesi', address: 'Hastane Caddesi 2' },
    {
      name: 'Şehit Öğretmen Sebahattin Abdülkadir Hacımustafaoğlu Cumhuriyet Meydanı Eczanesi',
    },
    { name: 'Pınar Eczanesi', address: 'Saat Sokak 4' },
    { name: 'Yeni Pınar Eczanesi', address: 'Ova Caddesi 31' },
    { name: 'Çınar Eczanesi' },
    { name: 'Güneş Eczanesi' },
  ]);
  for (const [index, pharmacy] of pharmacies.slice(0, 2).entries()) {
    const day = addCalendarDays('2026-10-15', index);
    await addShift(
      server,
      pharmacy,
      `${day} 09:00`,
      `${addCalendarDays(day)} 09:00`,
    );
  }
  await addShift(
    server,
    pharmacies[2],
    '2026-10-17 09:00',
    '2026-10-17 23:00',
    'Zili çalın',
  );
  await app.open({ as: await addAdmin(server) });
  await app.getTab(t('tabs.profile')).click();
  await app.getButton(t('manage.title')).click();
});

test('editing the roster', async ({ app, takeScreenshot, t }) => {
  await takeScreenshot('roster-hub');
  await app.getButton(RegExp(`^${t('roster.title')}:`)).click();
  await takeScreenshot('roster');
  await app.getButton(t('roster.shift.add')).click();
  await app.getButton(t('roster.shift.pharmacy')).click();
  await app.getRadio(/^Şifa/).click();
  await app.getButton(t('manage.form.save')).click();
  await takeScreenshot('roster-overlap');
  await app.getButton(t('common.back')).click();
  await app.getButton(t('roster.gap.fill')).click();
  await app.getButton(/^Güneş/).click();
  await takeScreenshot('roster-day-by-day');
});

test('importing a roster', async ({ app, takeScreenshot, t }) => {
  await app.getButton(t('roster.import.title')).click();
  await app.getField(t('roster.import.text')).fill(ROSTER_TEXT);
  await takeScreenshot('roster-import');
  await app.getButton(t('roster.import.preview')).click();
  await takeScreenshot('roster-preview');
  await app
    .getRadio(/^Yeni Pınar/)
    .first()
    .click();
  await app.getButton(t('common.ok')).click();
  await app.getButton(t('roster.preview.skip')).first().click();
  await takeScreenshot('roster-preview-times');
  await app.getButton(t('roster.preview.editTimes')).first().click();
  await takeScreenshot('roster-preview-row');
  await app.getButton(t('roster.preview.apply')).click();
  await app.getButton(t('roster.preview.skipRest')).click();
  await app.getButton(t('roster.preview.skipRestConfirm')).click();
  await takeScreenshot('roster-preview-resolved');
});
