import { createWeeklyHours } from './hours.js';

const usual = createWeeklyHours('09:00-19:00', { sun: '' });

export const pharmacies = [
  {
    name: 'Şifa Eczanesi',
    description:
      'The first stop after the hospital, with the town’s widest stock of children’s medicines.',
    address: 'Hastane Caddesi 8',
    landmark: 'Opposite the state hospital',
    at: [390, -470],
    phone: '+902585550148',
    hours: usual,
    art: ['pharmacy-day', 'pharmacy-night'],
  },
  {
    name: 'Pınar Eczanesi',
    description:
      'Still has its walnut cabinets of 1949, and still mixes its own ointments.',
    address: 'Saat Sokak 4',
    landmark: 'Next to the clock tower',
    at: [70, 130],
    phone: '+902585550149',
    hours: usual,
    art: ['pharmacy-dawn'],
  },
  {
    name: 'Çınar Eczanesi',
    description:
      'Measures blood pressure for free, which bathers are advised to do first.',
    address: 'Hamam Caddesi 1',
    landmark: 'By the post office',
    at: [280, 80],
    phone: '+902585550150',
    hours: usual,
    art: ['pharmacy-day'],
  },
  {
    name: 'Güneş Eczanesi',
    description:
      'A small shop reached on foot. On duty nights the bazaar’s north gate stays open.',
    address: 'Bakırcılar Sokak 21',
    landmark: 'Inside the old bazaar',
    at: [-240, 180],
    phone: '+902585550151',
    hours: usual,
    art: ['pharmacy-dawn'],
  },
  {
    name: 'Merkez Eczanesi',
    description:
      'English and German are spoken, and foreign prescriptions are patiently explained.',
    address: 'Atatürk Bulvarı 38',
    landmark: 'Facing the town hall',
    at: [350, -190],
    phone: '+902585550152',
    hours: usual,
    art: ['pharmacy-night'],
  },
  {
    name: 'Yeni Pınar Eczanesi',
    description: 'Keeps vaccines and insulin, and has parking at the door.',
    address: 'Ova Caddesi 31',
    landmark: 'Beside the family health centre',
    at: [-620, -330],
    phone: '+902585550153',
    hours: usual,
  },
  {
    name: 'Işık Eczanesi',
    description:
      'Handy for travel sickness tablets and whatever you forgot to pack.',
    address: 'İstasyon Caddesi 11',
    landmark: 'Near the coach station',
    at: [-140, -1130],
    phone: '+902585550154',
    hours: usual,
  },
  {
    name: 'Kaplıca Eczanesi',
    description:
      'Lends crutches and wheelchairs by the day, and fits knee and back supports.',
    address: 'Şifalı Su Sokak 2',
    landmark: 'At the cure centre’s entrance',
    at: [600, 230],
    phone: '+902585550155',
    hours: usual,
    art: ['pharmacy-day'],
  },
  {
    name: 'Deva Eczanesi',
    description:
      'Baby formula, nappies and a quiet corner with scales for weighing infants.',
    address: 'Cumhuriyet Caddesi 26',
    landmark: 'Opposite the primary school',
    at: [30, -380],
    phone: '+902585550156',
    hours: usual,
  },
  {
    name: 'Bağlar Eczanesi',
    description:
      'Serves the orchard villages, and stocks veterinary medicines too.',
    address: 'Bağlar Yolu 14',
    landmark: 'Next to Bağlar Mosque',
    at: [1500, 110],
    phone: '+902585550157',
    hours: usual,
  },
  {
    name: 'Özlem Eczanesi',
    description: 'Sorts weekly pill boxes for the old town’s older residents.',
    address: 'Kale Sokak 1',
    landmark: 'At the foot of the old town',
    at: [-480, 300],
    phone: '+902585550158',
    hours: usual,
  },
  {
    name: 'Umut Eczanesi',
    description:
      'The last pharmacy before the terraces: sun cream, plasters and bathing shoes.',
    address: 'Pınarbaşı Yolu 2',
    landmark: 'Just over the stone bridge',
    at: [880, 700],
    phone: '+902585550159',
    hours: usual,
  },
];
