import { getPointNorth } from '../../support/area.js';
import { addPlaces, createDailyHours } from '../../support/factories/guide.js';
import { expect } from './test.js';

export const addHotels = server =>
  addPlaces(server, 'hotel', [
    {
      name: 'Zafer Otel',
      ...getPointNorth(300),
      hours: createDailyHours('08:00', '22:00'),
    },
    {
      name: 'Çınar Otel',
      ...getPointNorth(1250),
      rating_avg: 4.8,
      rating_count: 9,
    },
    {
      name: 'Cem Otel',
      ...getPointNorth(800),
      hours: createDailyHours('09:00', '18:00'),
    },
  ]);

/** Asserts that the hotel rows contain `texts`, in order. */
export const expectHotelOrder = (app, ...texts) =>
  expect(app.getButton(/ Otel/)).toContainText(texts);
