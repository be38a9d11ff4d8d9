import { linkPlace } from './links.js';

export const muratSahin = {
  name: 'Murat Şahin',
  beat: 'Town hall and roads',
  bio: 'Has sat through every council meeting since 2009, so that you do not have to.',
  art: 'author-4',
  articles: [
    {
      title: 'Saturday market moves back to Çarşı Meydanı',
      hoursAgo: 5,
      art: 'market-day',
      places: ['Çarşı Meydanı'],
      body: `After eight months behind the coach station, the market’s two hundred stalls return to the square this Saturday.

The square has new drains, level paving and, for the first time, taps for the fishmongers. Every trader gets their old pitch back; the council worked from a wedding video to settle two disputes.

## On market days

- The square is closed to cars from **05:00 to 18:00**.
- Parking at the coach station is free, with a shuttle every ten minutes.
- Village producers are on the clock tower side.`,
    },
    {
      title: 'New taxi rank opens at the state hospital',
      hoursAgo: 52,
      art: 'taxi-day',
      places: ['Hastane Taksi', 'Şifa Eczanesi'],
      body: `Two taxis now wait at the hospital gate through the night, one of them with a wheelchair ramp.

Until now, patients discharged after midnight had to ring the coach station and wait for up to half an hour. The drivers of ${linkPlace('Hastane Taksi')} have also agreed to stop at the [pharmacy on duty](civar://duty) on the way home, with the meter paused.

The rank has a heated shelter and a bell.`,
    },
    {
      title: 'Plateau road resurfaced three weeks early',
      hoursAgo: 99,
      art: 'plateau-gold',
      places: ['Gökçe Yaylası', 'Yayla Taksi'],
      body: `The road to Gökçe Yaylası is open again in both directions, with new asphalt, barriers on the four hairpins and a lay-by at the viewpoint.

The limit stays at **50 km/h**. Flocks have right of way at the two marked crossings and, in practice, everywhere else.

Chains must be carried whenever the sign at the mill is lit.`,
    },
    {
      title: 'Spa hotels report their busiest month on record',
      hoursAgo: 148,
      art: 'hotel-dawn',
      places: ['Kaplıca Otel', 'Çınar Termal'],
      body: `Nine beds in ten were taken last month, the hoteliers’ association says, and the average stay grew from two nights to three.

Most of the growth came from visitors who live within a three-hour drive. Guesthouses gained more than the large hotels.

The association has asked the council not to license new thermal pools until the springs have been measured for another year. “We sell water,” said its chair. “It would be foolish to run out.”`,
    },
    {
      title: 'Kaplıca Sokak closes to cars on Sundays',
      hoursAgo: 222,
      art: 'houses-gold',
      places: ['Pedal Bisiklet', 'Kaplıca Otel'],
      body: `The council has voted nine to four to give Kaplıca Sokak to walkers and cyclists every Sunday, for a six-month trial.

The street closes from **10:00 to 20:00**. Ambulances, residents with a disabled badge and hotel guests with luggage may still enter at walking pace.

${linkPlace('Pedal Bisiklet')} will lend children’s bicycles free on the first Sunday of each month.`,
    },
    {
      title: 'Duty pharmacies get lit signs and night bells',
      hoursAgo: 295,
      art: 'pharmacy-night',
      places: ['Şifa Eczanesi', 'Pınar Eczanesi'],
      body: `All twelve pharmacies now have the same red sign, lit only on the nights they are on duty, and a bell at wheelchair height.

After midnight the door may be locked, but the pharmacist is inside. **Ring once and give them a minute.**

The [duty roster](civar://duty) is published two weeks ahead. In an emergency, call [112](tel:112).`,
    },
  ],
};
