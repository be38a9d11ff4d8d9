import { ALWAYS_OPEN, createWeeklyHours } from './hours.js';

export const hotels = [
  {
    name: 'Kaplıca Otel',
    description:
      'A family-run spa hotel built over the town’s oldest spring. Two outdoor pools stay at 38 °C all year, and day guests are welcome.',
    address: 'Hamam Caddesi 12',
    landmark: 'Beside the old baths',
    at: [260, 310],
    phone: '+902585550112',
    website: 'https://kaplicaotel.example',
    hours: createWeeklyHours('08:00-22:00', {
      fri: '08:00-23:30',
      sat: '08:00-23:30',
      sun: '09:00-20:00',
    }),
    art: ['hotel-dawn', 'hotel-dusk', 'hamam-day', 'terrace-gold', 'tea-day'],
  },
  {
    name: 'Safran Konak',
    description:
      'Nine rooms in a merchant’s house of 1887, with painted ceilings and a bath hidden in every wardrobe. Breakfast is served under the mulberry tree.',
    address: 'Kale Sokak 3',
    landmark: 'Below the castle gate',
    at: [-420, 540],
    phone: '+902585550113',
    website: 'https://safrankonak.example',
    hours: ALWAYS_OPEN,
    art: ['houses-day', 'houses-dusk', 'tea-gold'],
  },
  {
    name: 'Çınar Termal',
    description:
      'The closest beds to the white terraces. Every room has its own thermal tub, and a physiotherapist is in the house on weekdays.',
    address: 'Pınarbaşı Yolu 5',
    landmark: 'At the foot of the terraces',
    at: [1150, 920],
    phone: '+902585550114',
    website: 'https://cinartermal.example',
    hours: ALWAYS_OPEN,
    art: ['terrace-gold', 'hotel-day'],
  },
  {
    name: 'Gökçe Yayla Oteli',
    description:
      'A stone lodge at 1,300 metres, where the balloons land on the lawn. Bring a jumper even in August.',
    address: 'Yayla Yolu 41',
    landmark: 'Last bend before the plateau',
    at: [-2300, 3100],
    phone: '+902585550115',
    hours: createWeeklyHours('08:00-20:00'),
    art: ['plateau-dusk', 'plateau-day'],
  },
  {
    name: 'Büyük Ilıca Oteli',
    description:
      'The grand hotel of 1956, with a ballroom, an indoor pool and a lift that still has its attendant. Step-free throughout.',
    address: 'Atatürk Bulvarı 88',
    landmark: 'Opposite the town park',
    at: [640, -280],
    phone: '+902585550116',
    website: 'https://buyukilica.example',
    hours: ALWAYS_OPEN,
    art: ['hotel-gold', 'hotel-night'],
  },
  {
    name: 'Saat Kulesi Butik Otel',
    description:
      'Fourteen small, quiet rooms a minute from the bazaar. The clock is silenced between eleven and seven.',
    address: 'Saat Sokak 9',
    landmark: 'Behind the clock tower',
    at: [40, 90],
    phone: '+902585550117',
    hours: createWeeklyHours('07:00-00:00'),
    art: ['houses-gold'],
  },
  {
    name: 'Otel İstasyon',
    description:
      'Plain, spotless and cheap, with soup for anyone who arrives on the night coach. Luggage can be left for free.',
    address: 'İstasyon Caddesi 2',
    landmark: 'Facing the coach station',
    at: [-180, -1240],
    phone: '+902585550118',
    hours: ALWAYS_OPEN,
    art: ['hotel-night'],
  },
  {
    name: 'Narlı Bahçe Termal',
    description:
      'Garden bungalows around a shallow warm pool that suits small children. Mud baths are by appointment.',
    address: 'Bağlar Yolu 27',
    landmark: 'Among the pomegranate orchards',
    at: [1720, 240],
    phone: '+902585550119',
    website: 'https://narlibahce.example',
    hours: createWeeklyHours('08:00-23:00'),
    art: ['hotel-day', 'hamam-gold'],
  },
];
