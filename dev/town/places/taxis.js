import { ALWAYS_OPEN, createWeeklyHours } from './hours.js';

export const taxis = [
  {
    name: 'Kaplıca Taksi',
    description:
      'The town’s largest rank, with fixed fares to the terraces and the airport. Child seats on request.',
    address: 'Hamam Caddesi 8',
    landmark: 'In front of the old baths',
    at: [300, 260],
    phone: '+902585550142',
    hours: ALWAYS_OPEN,
    art: ['taxi-day'],
  },
  {
    name: 'Hastane Taksi',
    description: 'Two cars wait all night. One has a ramp for a wheelchair.',
    address: 'Hastane Caddesi 20',
    landmark: 'At the state hospital gate',
    at: [470, -560],
    phone: '+902585550143',
    hours: ALWAYS_OPEN,
    art: ['taxi-night'],
  },
  {
    name: 'Çarşı Taksi',
    description:
      'Drivers who will carry your market bags up the stairs. Cards are accepted.',
    address: 'Çarşı Meydanı 12',
    landmark: 'Beside the fountain',
    at: [10, -60],
    phone: '+902585550144',
    hours: createWeeklyHours('06:30-00:00'),
    art: ['taxi-gold'],
  },
  {
    name: 'Otogar Taksi',
    description:
      'Meets every scheduled coach. Ask for the eight-seater if you are a group.',
    address: 'İstasyon Caddesi 1',
    landmark: 'At the coach station',
    at: [-150, -1290],
    phone: '+902585550145',
    hours: createWeeklyHours('05:00-02:00'),
  },
  {
    name: 'Pınarbaşı Taksi',
    description:
      'For the ride back down with wet feet. They keep towels on the seats.',
    address: 'Pınarbaşı Yolu 3',
    landmark: 'At the lower gate of the terraces',
    at: [1080, 860],
    phone: '+902585550146',
    hours: createWeeklyHours('08:00-21:00'),
  },
  {
    name: 'Yayla Taksi',
    description:
      'Four-wheel drives with snow chains, and early runs for the balloon flights.',
    address: 'Yayla Yolu 2',
    landmark: 'Where the plateau road begins',
    at: [-900, 1300],
    phone: '+902585550147',
    hours: createWeeklyHours('05:00-20:00'),
    art: ['taxi-gold', 'plateau-gold'],
  },
];
