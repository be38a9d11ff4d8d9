export const ROSTER_ENTRY = {
  title: 'roster.title',
  icon: 'pill',
  tone: 'bad',
  roles: ['admin'],
  route: ['Roster'],
  getHint: ({ roster }, t, dates) =>
    roster.last_covered_day
      ? t('roster.hub.setTo', {
          day: dates.formatDay(roster.last_covered_day, 'short'),
        })
      : t('roster.hub.notSet'),
};
