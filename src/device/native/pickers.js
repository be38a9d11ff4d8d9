import {
  errorCodes,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import { launchImageLibrary } from 'react-native-image-picker';

const MAX_PHOTO_DIMENSION = 2048;

// Android fails an upload whose part has no type. The server sniffs the content.
const toFile = ({ uri, name, size, type }) => ({
  name,
  size,
  part: { uri, name, type: type || 'application/octet-stream' },
});

async function pickPhotos({ limit = 1 } = {}) {
  const {
    assets = [],
    errorCode,
    errorMessage,
  } = await launchImageLibrary({
    mediaType: 'photo',
    selectionLimit: limit,
    // These four options convert HEIC, which the server cannot decode, to JPEG.
    assetRepresentationMode: 'compatible',
    quality: 0.8,
    maxWidth: MAX_PHOTO_DIMENSION,
    maxHeight: MAX_PHOTO_DIMENSION,
  });
  if (errorCode) {
    throw new Error(errorMessage || errorCode);
  }

  // The pickers of Android 12 and earlier can ignore the limit.
  return assets
    .slice(0, limit)
    .map(({ uri, type, fileName, fileSize }) =>
      toFile({ uri, type, name: fileName ?? 'photo', size: fileSize }),
    );
}

async function selectDocument() {
  try {
    const [selected] = await pick({ type: [types.csv, types.xlsx] });
    return selected;
  } catch (error) {
    if (error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
}

async function pickSpreadsheet() {
  const selected = await selectDocument();
  if (!selected) {
    return null;
  }

  // Access to the picked URI can be revoked before the upload.
  const name = selected.name ?? 'table';
  const [copy] = await keepLocalCopy({
    files: [{ uri: selected.uri, fileName: name }],
    destination: 'cachesDirectory',
  });
  if (copy.status !== 'success') {
    throw new Error(copy.copyError);
  }
  return toFile({ ...selected, name, uri: copy.localUri });
}

export const pickers = { pickPhotos, pickSpreadsheet };
