import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { ROSTER_LIMITS } from '@civar/domain/roster/preview';
import { describeFieldError } from '../../../api/errors';
import { usePreviewRosterMutation } from '../../../api/manage/shifts';
import Banner from '../../../components/Banner';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import TextField from '../../../components/form/TextField';
import IconTile from '../../../components/IconTile';
import Footer from '../../../components/layout/Footer';
import Screen from '../../../components/layout/Screen';
import { ScreenScroll } from '../../../components/layout/scrollViews';
import ListRow from '../../../components/ListRow';
import Spinner from '../../../components/states/Spinner';
import { useDevice } from '../../../device/DeviceContext';
import FormSection from '../kit/FormSection';
import { useDraftState } from './useDraftState';

const DRAFT_KEY = 'roster:text';
// Android cannot read back a storage row over 2 MB, and all drafts share one.
const MAX_DRAFT_LENGTH = 200_000;
const MAX_BYTES = ROSTER_LIMITS.megabytes * 1024 * 1024;
const TOO_LARGE = `file_too_large:${ROSTER_LIMITS.megabytes}`;

export default function RosterImportScreen({ navigation }) {
  const { t } = useTranslation();
  const { pickers } = useDevice();
  const [draft, updateDraft] = useDraftState(DRAFT_KEY, { text: '' });
  const [text, setText] = useState(draft.text);
  const [errors, setErrors] = useState({});
  const [previewRoster, { isLoading, originalArgs }] =
    usePreviewRosterMutation();
  const isReadingFile = isLoading && Boolean(originalArgs.file);

  function changeText(newText) {
    setText(newText);
    setErrors({});
    updateDraft({ text: newText.length <= MAX_DRAFT_LENGTH ? newText : '' });
  }

  /** `field` is 'text' or 'file'. `params` go to the preview screen. */
  async function openPreview(field, value, params) {
    Keyboard.dismiss();
    if ((value.size ?? value.length) > MAX_BYTES) {
      setErrors({ [field]: TOO_LARGE });
      return;
    }
    const { data: preview, error } = await previewRoster({ [field]: value });
    setErrors(
      error?.status === 413 ? { [field]: TOO_LARGE } : { ...error?.fields },
    );
    if (preview && navigation.isFocused()) {
      navigation.navigate('RosterPreview', { preview, ...params });
    }
  }

  async function pickFile() {
    const file = await pickers
      .pickSpreadsheet()
      .catch(() => setErrors({ file: 'unreadable_file' }));
    if (file) {
      await openPreview('file', file, { sourceName: file.name });
    }
  }

  const previewText = () =>
    openPreview('text', text, {
      sourceName: t('roster.import.pasted'),
      draftKey: DRAFT_KEY,
    });

  return (
    <Screen title={t('roster.import.title')}>
      <ScreenScroll>
        <Card divided>
          <ListRow
            leading={<IconTile icon="file-table-outline" tone="ok" />}
            title={t('roster.import.file')}
            hint={t('roster.import.fileHint', ROSTER_LIMITS)}
            trailing={isReadingFile && <Spinner />}
            disabled={isLoading}
            onPress={pickFile}
          />
          {errors.file && (
            <Banner
              tone="bad"
              icon="alert-circle-outline"
              title={t('roster.import.fileFailed')}
              hint={describeFieldError(errors.file)}
              style={styles.fileError}
            />
          )}
          <ListRow
            leading={<IconTile icon="gesture-tap" tone="info" />}
            title={t('roster.dayByDay.title')}
            hint={t('roster.dayByDay.hint')}
            onPress={() => navigation.navigate('RosterDayByDay')}
          />
        </Card>
        <FormSection
          title={t('roster.import.paste')}
          hint={t('roster.import.pasteHint')}
        >
          <TextField
            multiline
            label={t('roster.import.text')}
            placeholder={t('roster.import.example')}
            value={text}
            error={errors.text}
            hint={t('roster.import.textHint')}
            autoCorrect={false}
            onChangeText={changeText}
            inputStyle={styles.input}
          />
        </FormSection>
      </ScreenScroll>
      <Footer>
        <Button
          label={t('roster.import.preview')}
          busy={isLoading && !isReadingFile}
          disabled={!text.trim() || isReadingFile}
          onPress={previewText}
        />
      </Footer>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fileError: { borderRadius: 0 },
  input: { minHeight: 200, maxHeight: 200 },
});
