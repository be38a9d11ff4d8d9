import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, View } from 'react-native';
import { STAR_VALUES } from '@civar/domain/schemas/review';
import Star from '../../../components/Star';
import ThemedText from '../../../components/ThemedText';
import Touchable from '../../../components/Touchable';
import { usePopStyle } from '../../../hooks/useAnimation';

function StarOption({ stars, value, onChange }) {
  const { t } = useTranslation();
  const popStyle = usePopStyle(stars === value);
  return (
    <Touchable
      role="radio"
      label={t('reviews.stars', { count: stars })}
      aria-checked={stars === value}
      onPress={() => onChange(stars)}
      style={styles.option}
    >
      <Animated.View style={popStyle}>
        <Star size={44} fraction={stars <= value ? 1 : 0} />
      </Animated.View>
    </Touchable>
  );
}

/** A required 1–5 star input bound to the field `name`. */
export default function StarField({ form, name }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control: form.control, name });
  return (
    <View>
      <View
        role="radiogroup"
        aria-label={t('reviews.editor.rating')}
        style={styles.options}
      >
        {STAR_VALUES.map(stars => (
          <StarOption
            key={stars}
            stars={stars}
            value={field.value}
            onChange={field.onChange}
          />
        ))}
      </View>
      {fieldState.invalid ? (
        <ThemedText
          variant="label"
          color="bad"
          center
          role="alert"
          aria-live="polite"
        >
          {t('reviews.editor.starsRequired')}
        </ThemedText>
      ) : (
        <ThemedText variant="label" color="muted" center>
          {t(`reviews.editor.starLabels.${field.value}`)}
        </ThemedText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', justifyContent: 'center' },
  option: { padding: 4 },
});
