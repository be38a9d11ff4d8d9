import { ALWAYS_OPEN, createWeeklyHours } from './hours.js';

export const guesthouses = [
  {
    name: 'Nermin Hanım Pansiyon',
    description:
      'Five rooms around a vine-covered yard. Guests get the first turn in the hamam and far too much jam.',
    address: 'Kurna Sokak 5',
    landmark: 'Behind the old baths',
    at: [180, 420],
    phone: '+902585550134',
    hours: createWeeklyHours('08:00-22:00'),
    art: ['houses-dawn', 'tea-day'],
  },
  {
    name: 'Asmalı Ev',
    description:
      'A restored timber house with a shared kitchen and a library of walking maps. Dogs are welcome.',
    address: 'Kale Sokak 18',
    landmark: 'The blue house in the old town',
    at: [-300, 400],
    phone: '+902585550135',
    website: 'https://asmaliev.example',
    hours: createWeeklyHours('09:00-21:00'),
    art: ['houses-gold'],
  },
  {
    name: 'Yolcu Motel',
    description:
      'Park at your door, sleep, and be back on the road by six. There is a charger for electric cars.',
    address: 'Çevre Yolu 104',
    landmark: 'Next to the petrol station',
    at: [900, -2400],
    phone: '+902585550136',
    hours: ALWAYS_OPEN,
    art: ['hotel-dusk'],
  },
  {
    name: 'Pınarbaşı Pansiyon',
    description:
      'Simple rooms for those who want the terraces at sunrise, before the coaches come.',
    address: 'Pınarbaşı Yolu 22',
    landmark: 'Near the upper gate of the terraces',
    at: [1300, 1200],
    phone: '+902585550137',
    hours: createWeeklyHours('07:00-23:00'),
    art: ['terrace-dawn', 'terrace-dusk'],
  },
  {
    name: 'Yayla Evleri',
    description:
      'Four cabins with wood stoves and no television. Milk and eggs are left on the step each morning.',
    address: 'Gökçe Yaylası 7',
    landmark: 'Past the shepherds’ fountain',
    at: [-2650, 3500],
    phone: '+902585550138',
    hours: createWeeklyHours('10:00-18:00'),
    art: ['plateau-gold', 'plateau-dawn'],
  },
  {
    name: 'Öğretmen Emin’in Evi',
    description:
      'A retired teacher lets two rooms and, if asked, gives the best history walk in town.',
    address: 'Okul Sokak 4',
    landmark: 'Opposite the library',
    at: [150, -420],
    phone: '+902585550139',
  },
  {
    name: 'Ilıca Apart',
    description:
      'Flats by the week for those taking the 21-day cure, with thermal water on tap and a lift.',
    address: 'Şifalı Su Sokak 9',
    landmark: 'Near the cure centre',
    at: [560, 180],
    phone: '+902585550140',
    hours: createWeeklyHours('08:30-20:00'),
    art: ['houses-day'],
  },
  {
    name: 'Lavanta Kamp ve Pansiyon',
    description:
      'Tent pitches, three caravans and hot showers straight from the spring. Purple from mid-June.',
    address: 'Bağlar Yolu 63',
    landmark: 'At the lavender fields',
    at: [2500, -600],
    phone: '+902585550141',
    hours: createWeeklyHours('08:00-22:00'),
    art: ['plateau-dawn'],
  },
];
