import { createWeeklyHours } from './hours.js';

export const companies = [
  {
    name: 'Bakırcı Rıza ve Oğulları',
    description:
      'Hand-beaten bath bowls, coffee pots and trays. Old pans are re-tinned in two days.',
    address: 'Bakırcılar Sokak 7',
    landmark: 'Follow the sound of hammers',
    at: [-180, 110],
    phone: '+902585550160',
    website: 'https://bakirciriza.example',
    hours: createWeeklyHours('08:30-18:30', { sun: '' }),
    art: ['copper-day', 'market-gold'],
  },
  {
    name: 'Ilıcapınar Kadın Kooperatifi',
    description:
      'Tarhana, noodles and pomegranate syrup from sixty households. They post anywhere in the country.',
    address: 'Hamam Caddesi 5',
    landmark: 'Above the dumpling house',
    at: [330, 150],
    phone: '+902585550161',
    website: 'https://kadinkoop.example',
    hours: createWeeklyHours('09:00-18:00', { sun: '' }),
    art: ['market-day'],
  },
  {
    name: 'Peştemal Dokuma Evi',
    description:
      'Cotton bath towels woven on four wooden looms. Visitors may try a few rows.',
    address: 'Bakırcılar Sokak 30',
    landmark: 'At the bazaar’s north gate',
    at: [-260, 220],
    phone: '+902585550162',
    hours: createWeeklyHours('09:00-19:00'),
    art: ['market-dusk'],
  },
  {
    name: 'Gökçe Balon',
    description:
      'Hour-long flights over the terraces at sunrise. If the wind says no, you pay nothing.',
    address: 'Atatürk Bulvarı 7',
    landmark: 'Near the market square',
    at: [90, -120],
    phone: '+902585550163',
    website: 'https://gokcebalon.example',
    hours: createWeeklyHours('09:00-20:00'),
    art: ['plateau-dawn', 'plateau-gold'],
  },
  {
    name: 'Pedal Bisiklet',
    description:
      'Town and electric bicycles by the hour, with helmets and a marked map of the orchards.',
    address: 'Şifalı Su Sokak 15',
    landmark: 'At the start of the river path',
    at: [520, 40],
    phone: '+902585550164',
    hours: createWeeklyHours('08:00-19:30'),
    art: ['plateau-day'],
  },
  {
    name: 'Defne Sabunhanesi',
    description:
      'Laurel and olive soap, boiled each winter and dried for nine months in the loft.',
    address: 'Kurna Sokak 2',
    landmark: 'Behind the old baths',
    at: [210, 360],
    phone: '+902585550165',
    hours: createWeeklyHours('10:00-18:00', { mon: '' }),
    art: ['hamam-gold'],
  },
  {
    name: 'Köşe Kitabevi',
    description:
      'New and second-hand books, school supplies and the only photocopier open on Sundays.',
    address: 'Cumhuriyet Caddesi 12',
    landmark: 'Next to the library',
    at: [110, -350],
    phone: '+902585550166',
    hours: createWeeklyHours('09:00-20:00', { sun: '12:00-18:00' }),
    art: ['houses-day'],
  },
  {
    name: 'Güven Oto Servis',
    description:
      'Repairs, tyres and a tow truck that will come up to the plateau.',
    address: 'Sanayi Sitesi 3. Blok 12',
    landmark: 'In the trades estate',
    at: [700, -1900],
    phone: '+902585550167',
    hours: createWeeklyHours('08:00-18:30', { sat: '08:00-14:00', sun: '' }),
  },
  {
    name: 'Akın Elektrik ve Tesisat',
    description:
      'Electricians and plumbers who know what thermal water does to pipes.',
    address: 'Ova Caddesi 18',
    at: [-400, -240],
    phone: '+902585550168',
    hours: createWeeklyHours('08:30-12:30 13:30-18:30', { sun: '' }),
  },
  {
    name: 'Pati Veteriner Kliniği',
    description:
      'Treats pets and flocks alike. Street cats are seen for free on Wednesdays.',
    address: 'Atatürk Bulvarı 112',
    landmark: 'Past the town park',
    at: [820, -340],
    phone: '+902585550169',
    hours: createWeeklyHours('09:00-19:00', { sun: '11:00-15:00' }),
  },
  {
    name: 'Berber Cemal',
    description:
      'A razor shave, a singed ear and a glass of tea. No appointments.',
    address: 'Saat Sokak 2',
    landmark: 'Under the clock tower',
    at: [-30, 60],
    phone: '+902585550170',
    hours: createWeeklyHours('08:00-20:00', { tue: '' }),
  },
];
