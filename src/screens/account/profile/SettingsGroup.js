import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { LANGUAGES } from '@civar/domain/schemas/account';
import SelectSheet from '../../../components/modals/SelectSheet';
import { prefsChanged } from '../../../redux/slices/prefs';
import { THEMES } from '../../../styles/theme';
import ProfileGroup from './ProfileGroup';
import ProfileRow from './ProfileRow';

/** Sets the preference `name` to one of `values`, or null for the system's. */
function PreferenceRow({ name, icon, values }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const selectedValue = useSelector(state => state.prefs[name]);
  const [isOpen, setOpen] = useState(false);
  const title = t(`profile.${name}.title`);
  const getLabel = value => t(`profile.${name}.${value ?? 'system'}`);

  return (
    <>
      <ProfileRow
        icon={icon}
        title={title}
        value={getLabel(selectedValue)}
        onPress={() => setOpen(true)}
      />
      <SelectSheet
        visible={isOpen}
        title={title}
        options={[null, ...values].map(value => ({
          value,
          label: getLabel(value),
        }))}
        value={selectedValue}
        onSelect={value => dispatch(prefsChanged({ [name]: value }))}
        onClose={() => setOpen(false)}
      />
    </>
  );
}

export default function SettingsGroup() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ProfileGroup title={t('profile.settings')}>
      <PreferenceRow name="language" icon="translate" values={LANGUAGES} />
      <PreferenceRow
        name="theme"
        icon="theme-light-dark"
        values={Object.keys(THEMES)}
      />
      <ProfileRow
        icon="information-outline"
        title={t('about.title')}
        onPress={() => navigation.navigate('About')}
      />
    </ProfileGroup>
  );
}
