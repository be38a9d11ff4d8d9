import { createWeeklyHours } from './hours.js';

export const restaurants = [
  {
    name: 'Hacı Usta Pide Salonu',
    description:
      'Three generations at one wood oven. Order the minced lamb pide, then the one with tahini and honey.',
    address: 'Çarşı Meydanı 6',
    landmark: 'On the market square',
    at: [-60, 20],
    phone: '+902585550120',
    hours: createWeeklyHours('11:00-22:00'),
    art: ['food-gold', 'food-day'],
  },
  {
    name: 'Çınaraltı Çay Bahçesi',
    description:
      'A hundred years of tea, backgammon and town gossip. You may bring your own simit.',
    address: 'Çarşı Meydanı 1',
    landmark: 'Under the great plane tree',
    at: [120, -40],
    phone: '+902585550121',
    hours: createWeeklyHours('07:00-00:00'),
    art: ['tea-gold', 'tea-dusk', 'tea-day'],
  },
  {
    name: 'Usta’nın Yeri',
    description:
      'A tradesmen’s lunch room with six pots and no menu. The beans are usually gone by one.',
    address: 'Bakırcılar Sokak 14',
    landmark: 'Inside the old bazaar',
    at: [-210, 130],
    phone: '+902585550122',
    hours: createWeeklyHours('11:00-15:30', { sun: '' }),
    art: ['food-day'],
  },
  {
    name: 'Kâşık Mantı Evi',
    description:
      'Run by the women’s cooperative, who fold the dumplings in the window. Forty fit on a spoon, they say.',
    address: 'Hamam Caddesi 3',
    landmark: 'Next to the post office',
    at: [310, 120],
    phone: '+902585550123',
    hours: createWeeklyHours('12:00-21:00', { mon: '' }),
    art: ['houses-dawn', 'food-gold'],
  },
  {
    name: 'Gece Çorbacısı',
    description:
      'Lentil, tripe and trotter soup for nurses, drivers and wedding guests on their way home.',
    address: 'Hastane Caddesi 15',
    landmark: 'Across from the emergency entrance',
    at: [420, -520],
    phone: '+902585550124',
    hours: createWeeklyHours('19:00-04:00'),
    art: ['houses-night'],
  },
  {
    name: 'Değirmen Alabalık',
    description:
      'Trout baked on a tile, at tables that stand in the stream in summer. Book ahead on Sundays.',
    address: 'Değirmendere Yolu 8',
    landmark: 'By the old water mill',
    at: [2100, 1650],
    phone: '+902585550125',
    website: 'https://degirmen.example',
    hours: createWeeklyHours('11:00-23:00'),
    art: ['plateau-day', 'food-day'],
  },
  {
    name: 'Kuyu Kebap Salih',
    description:
      'Lamb hung in a pit at dawn and sold by weight until it runs out. Forks are given only on request.',
    address: 'Ova Caddesi 12',
    landmark: 'Beside the grain market',
    at: [-340, -160],
    phone: '+902585550126',
    hours: createWeeklyHours('10:30-16:00'),
    art: ['market-gold', 'food-gold'],
  },
  {
    name: 'Teras Kahvaltı',
    description:
      'A village breakfast of twenty small plates, with the steam of the terraces below you.',
    address: 'Pınarbaşı Yolu 11',
    landmark: 'Above the lower pools',
    at: [1020, 1080],
    phone: '+902585550127',
    hours: createWeeklyHours('07:30-14:00'),
    art: ['terrace-day', 'tea-day'],
  },
  {
    name: 'Zeytin Dalı',
    description:
      'Wild greens and olive-oil dishes that change with the Saturday market. Most of the table is vegan without trying.',
    address: 'Kale Sokak 10',
    landmark: 'In a courtyard of the old town',
    at: [-380, 470],
    phone: '+902585550128',
    website: 'https://zeytindali.example',
    hours: createWeeklyHours('12:00-15:00 18:00-23:30', { tue: '' }),
    art: ['houses-dusk'],
  },
  {
    name: 'Helvacı Şükrü',
    description:
      'Warm semolina helva with a scoop of goat’s-milk ice cream inside, made in the same copper pan since 1938.',
    address: 'Bakırcılar Sokak 2',
    landmark: 'At the bazaar gate',
    at: [-110, 70],
    phone: '+902585550129',
    hours: createWeeklyHours('09:00-21:00'),
    art: ['market-day'],
  },
  {
    name: 'İnci Pastanesi',
    description:
      'Marble tables, lemonade and profiteroles. Half the town got engaged here.',
    address: 'Atatürk Bulvarı 41',
    landmark: 'Next to the town hall',
    at: [380, -150],
    phone: '+902585550130',
    hours: createWeeklyHours('08:00-22:30'),
    art: ['tea-day'],
  },
  {
    name: 'Irmak Gözleme',
    description:
      'Flatbreads with nettle, potato or curd cheese, rolled while you wait. Cash only.',
    address: 'Pınarbaşı Yolu 1',
    landmark: 'By the stone bridge',
    at: [760, 610],
    phone: '+902585550131',
    hours: createWeeklyHours('09:00-19:00'),
  },
  {
    name: 'Taş Fırın',
    description:
      'Sourdough loaves and molasses simit from a stone oven. They will bake your own tray for a few lira.',
    address: 'Cumhuriyet Caddesi 19',
    landmark: 'Behind the primary school',
    at: [-20, -310],
    phone: '+902585550132',
    hours: createWeeklyHours('05:30-19:00'),
  },
  {
    name: 'Kale Kahvesi',
    description:
      'Coffee cooked in hot sand, and the best seat in town for the sunset. It is 112 steps up.',
    address: 'Kale Sokak 31',
    landmark: 'On the castle wall',
    at: [-520, 690],
    phone: '+902585550133',
    hours: createWeeklyHours('15:00-01:00'),
    art: ['tea-dusk', 'plateau-dusk'],
  },
];
