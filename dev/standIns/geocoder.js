/** Finds every address at one point, about 350 m north-east of the centre. */
export const fixedGeocoder = {
  locate: async (_address, { area }) => ({
    pin: {
      lat: Number((area.center.lat + 0.0025).toFixed(6)),
      lng: Number((area.center.lng + 0.0025).toFixed(6)),
      precision: 'door',
    },
  }),
};
