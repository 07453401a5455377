import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';

/** Only one copy of a phone app runs at a time, so there is no turn to wait for. */
export async function claimStorage(_onHeldElsewhere: () => void): Promise<void> {
  // iOS would copy the PDFs and the database to iCloud. Android's backup is off in the app config.
  if (Platform.OS === 'ios') await BlobUtil.ios.excludeFromBackupKey(BlobUtil.fs.dirs.DocumentDir);
}
