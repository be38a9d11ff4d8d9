import { ALWAYS_OPEN, createWeeklyHours } from './hours.js';

export const sights = [
  {
    name: 'Ak Teraslar',
    description:
      'Seventeen white pools that the spring has been building for some forty thousand years. Shoes come off at the gate; the stone is warm underfoot.',
    address: 'Pınarbaşı Yolu',
    landmark: 'Follow the steam',
    at: [1200, 1050],
    phone: '+902585550171',
    hours: createWeeklyHours('06:30-20:00'),
    art: ['terrace-day', 'terrace-dawn', 'terrace-gold', 'terrace-dusk'],
  },
  {
    name: 'Tarihi Çifte Hamam',
    description:
      'Twin baths of 1472, one for women and one for men, fed by the oldest kaplıca in town. Concerts are held in the courtyard.',
    address: 'Hamam Caddesi 2',
    landmark: 'The two domes in the town centre',
    at: [230, 340],
    phone: '+902585550172',
    website: 'https://ciftehamam.example',
    hours: createWeeklyHours('06:00-23:00'),
    art: ['hamam-dusk', 'hamam-day', 'hamam-night'],
  },
  {
    name: 'Saat Kulesi',
    description:
      'Built in 1901 and wound by hand every Friday. It runs two minutes fast, so that nobody misses the coach.',
    address: 'Saat Sokak',
    at: [30, 100],
    hours: ALWAYS_OPEN,
    art: ['houses-gold', 'houses-night'],
  },
  {
    name: 'Çarşı Meydanı',
    description:
      'The square where all roads meet. On Saturdays two hundred village stalls fill it from dawn.',
    address: 'Çarşı Meydanı',
    landmark: 'The middle of everything',
    at: [0, 0],
    hours: ALWAYS_OPEN,
    art: ['market-day', 'market-dusk'],
  },
  {
    name: 'Kale Sokak Evleri',
    description:
      'A steep street of Ottoman timber houses whose bay windows almost touch. Number 22 is open to visitors.',
    address: 'Kale Sokak',
    landmark: 'Up the hill from the bazaar',
    at: [-400, 500],
    hours: ALWAYS_OPEN,
    art: ['houses-dawn', 'houses-dusk'],
  },
  {
    name: 'Gökçe Yaylası',
    description:
      'High summer pasture with junipers, a cold fountain and the last herding families. The ridge walk takes two hours.',
    address: 'Yayla Yolu',
    landmark: 'Twenty minutes above the town',
    at: [-2500, 3400],
    hours: ALWAYS_OPEN,
    art: ['plateau-gold', 'plateau-dusk', 'plateau-day'],
  },
  {
    name: 'Bakırcılar Çarşısı',
    description:
      'A vaulted lane where eleven coppersmiths still work. It is loudest, and best, before noon.',
    address: 'Bakırcılar Sokak',
    landmark: 'West of the market square',
    at: [-200, 140],
    phone: '+902585550177',
    hours: createWeeklyHours('08:00-19:00', { sun: '' }),
    art: ['copper-day'],
  },
  {
    name: 'Kent Müzesi',
    description:
      'Roman bath tokens, bridal clogs and a room of thank-you letters from the cured. Entry is free.',
    address: 'Atatürk Bulvarı 25',
    landmark: 'In the old governor’s house',
    at: [260, -90],
    phone: '+902585550178',
    hours: createWeeklyHours('09:00-12:30 13:30-17:00', { mon: '' }),
    art: ['hotel-gold'],
  },
  {
    name: 'Açıkhava Tiyatrosu',
    description:
      'Six hundred stone seats on the footprint of a Roman odeon. Cushions are lent at the gate.',
    address: 'Atatürk Bulvarı 90',
    landmark: 'In the town park',
    at: [680, -200],
    phone: '+902585550179',
    hours: createWeeklyHours('09:00-23:00'),
    art: ['concert-dusk', 'concert-night'],
  },
  {
    name: 'Kırmızı Su',
    description:
      'An iron-rich spring that paints its rock red and ochre. It leaves the ground at 56 °C, so look before you touch.',
    address: 'Değirmendere Yolu',
    landmark: 'A short path from the mill',
    at: [1900, 1400],
  },
];
