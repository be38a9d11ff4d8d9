import { createContext, useContext } from 'react';
import { useDispatch } from 'react-redux';
import { authApi } from '../../../api/auth';

/**
 * Holds `useState` for the latest challenge. Resending a sign-up code needs the
 * password, so it is kept out of the navigation state.
 */
export const ChallengeContext = createContext(null);

/**
 * `requestChallenge(endpointName, fields)` mails a code and stores `challenge`
 * as `{id, endpointName, fields}`. It resolves to `{data, error}`.
 */
export function useChallenge() {
  const dispatch = useDispatch();
  const [challenge, setChallenge] = useContext(ChallengeContext);

  async function requestChallenge(endpointName, fields) {
    const result = await dispatch(
      authApi.endpoints[endpointName].initiate(fields, { track: false }),
    );
    if (result.data) {
      setChallenge({ id: result.data.challenge_id, endpointName, fields });
    }
    return result;
  }

  return { challenge, requestChallenge };
}
