import { useTranslation } from 'react-i18next';
import { getDistanceMetres } from '@civar/domain/distance';
import { joinWithDot } from '@civar/domain/format/text';
import RadioGroup from '../../../components/form/RadioGroup';
import RadioOption from '../../../components/form/RadioOption';
import { useLocationHint } from '../kit/useLocationHint';

const SAME_PIN_M = 1;

/** Lists the streets that fit an address. The one at `pin` is selected. */
export default function PinCandidates({ candidates, pin, onSelect }) {
  const { t } = useTranslation();
  const getLocationHint = useLocationHint();
  return (
    <RadioGroup label={t('managePlaces.pin.ambiguous')}>
      {candidates.map((candidate, index) => (
        <RadioOption
          key={index}
          label={
            candidate.street ??
            t('managePlaces.pin.candidate', { number: index + 1 })
          }
          hint={joinWithDot(candidate.locality, getLocationHint(candidate))}
          selected={
            Boolean(pin) && getDistanceMetres(pin, candidate) < SAME_PIN_M
          }
          onPress={() => onSelect(candidate)}
        />
      ))}
    </RadioGroup>
  );
}
