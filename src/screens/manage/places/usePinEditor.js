import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useDispatch, useSelector } from 'react-redux';
import { getDistanceMetres } from '@civar/domain/distance';
import {
  parseCoordinatePair,
  typedPinSchema,
} from '@civar/domain/schemas/place';
import { validate } from '@civar/domain/schemas/validate';
import { useGeocodeAddressMutation } from '../../../api/manage/places';
import { useArea } from '../../../hooks/useArea';
import { updatePosition } from '../../../redux/slices/location';

const COORDINATE_DECIMALS = 6;
const MAX_PRECISE_ACCURACY_M = 50;
const MAX_PLAUSIBLE_DISTANCE_M = 100_000;

/**
 * Sets the `lat` and `lng` text fields of `form` from its address, the device's
 * position or the map. `status` describes the latest result, or is null.
 * `candidates` lists the geocoder's results for an ambiguous address.
 */
export function usePinEditor(form) {
  const dispatch = useDispatch();
  const { center } = useArea();
  const isLocating = useSelector(state => state.location.locating);
  const [geocodeAddress, { isLoading: isGeocoding }] =
    useGeocodeAddressMutation();
  const [status, setStatus] = useState(null);
  const [candidates, setCandidates] = useState([]);
  const [lat, lng] = useWatch({ control: form.control, name: ['lat', 'lng'] });
  const pin = validate(typedPinSchema, { lat, lng }).value;
  const getPinText = () => form.getValues(['lat', 'lng']).join();

  function movePin(point, newStatus = null) {
    for (const field of ['lat', 'lng']) {
      form.setValue(field, point[field].toFixed(COORDINATE_DECIMALS), {
        shouldValidate: true,
      });
    }
    setStatus(newStatus);
  }

  async function movePinToAddress() {
    const pinTextBefore = getPinText();
    const { data, error } = await geocodeAddress(form.getValues('address'));
    // A pin that was set during the request takes precedence.
    if (getPinText() !== pinTextBefore) {
      return;
    }
    const newCandidates = (data ?? error).candidates;
    setCandidates(newCandidates ?? []);
    if (data) {
      movePin(data, newCandidates ? 'ambiguous' : data.precision);
    } else if (error.status === 422) {
      setStatus(newCandidates ? 'ambiguous' : 'notFound');
    }
  }

  /** Accepts one coordinate, or both as a maps app copies them. */
  function changeCoordinate(field, text) {
    const point = parseCoordinatePair(text);
    if (point) {
      movePin(point);
    } else {
      form.setValue(field, text, {
        shouldValidate: form.getFieldState(field).invalid,
      });
      setStatus(null);
    }
  }

  function clearResult() {
    setStatus(null);
    setCandidates([]);
  }

  async function movePinToPosition() {
    const { position, status: failure } = await dispatch(
      updatePosition({ ask: true }),
    ).unwrap();
    if (position) {
      const isPrecise = position.accuracy <= MAX_PRECISE_ACCURACY_M;
      movePin(position, isPrecise ? 'position' : 'approximate');
    } else {
      setStatus(failure);
    }
  }

  const isFar =
    pin && getDistanceMetres(center, pin) > MAX_PLAUSIBLE_DISTANCE_M;
  return {
    pin,
    status: isFar ? 'far' : status,
    isGeocoding,
    isLocating,
    candidates,
    clearResult,
    changeCoordinate,
    movePin,
    movePinToAddress,
    movePinToPosition,
  };
}
