import { getPointNorth } from '../../support/area.js';
import { addPlaces } from '../../support/factories/guide.js';

export const addPharmacies = server =>
  addPlaces(server, 'pharmacy', [
    {
      name: 'Şifa Eczanesi',
      landmark: 'Opposite the hospital',
      phone: '+902585550112',
      ...getPointNorth(100),
    },
    { name: 'Pınar Eczanesi', phone: '+902585550113', ...getPointNorth(700) },
    { name: 'Güneş Eczanesi', phone: '+902585550114', ...getPointNorth(1500) },
  ]);
