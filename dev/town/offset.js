const METRES_PER_DEGREE = 111_195;

const roundDegrees = degrees => Number(degrees.toFixed(6));

/** Returns the point `east` and `north` metres from the given point. */
export const offsetPoint = ({ lat, lng }, [east, north]) => ({
  lat: roundDegrees(lat + north / METRES_PER_DEGREE),
  lng: roundDegrees(
    lng + east / METRES_PER_DEGREE / Math.cos((lat * Math.PI) / 180),
  ),
});
