import {
  errorCodes,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import { launchImageLibrary } from 'react-native-image-picker';

const PHOTO_EDGE = 2048;

// Android fails an upload whose part has no type. The server judges by bytes.
const toFile = ({ uri, name, size, type }) => ({
  name,
  size,
  part: { uri, name, type: type || 'application/octet-stream' },
});

async function photos({ limit = 1 } = {}) {
  const {
    assets = [],
    errorCode,
    errorMessage,
  } = await launchImageLibrary({
    mediaType: 'photo',
    selectionLimit: limit,
    // Together these four turn HEIC, which the server cannot read, into JPEG.
    assetRepresentationMode: 'compatible',
    quality: 0.8,
    maxWidth: PHOTO_EDGE,
    maxHeight: PHOTO_EDGE,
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

async function chooseTable() {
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

async function table() {
  const selected = await chooseTable();
  if (!selected) {
    return null;
  }

  // The picker only lends the file, and may take it back before the upload.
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

export const pickers = { photos, table };
