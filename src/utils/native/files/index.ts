import * as disk from '@dr.pogodin/react-native-fs';
import { pick, saveDocuments } from '@react-native-documents/picker';
import { Platform, Share } from 'react-native';
import type { Files } from '../../services/files';
import type { Clock, Ids } from '../../services/system';
import NativeOpenedFiles from '../specs/NativeOpenedFiles';
import { unlessCancelled } from '../unlessCancelled';
import { createTransfers } from './transfers';

/** Given any other type, Android adds that type's extension: "Tap.swift" would become "Tap.swift.txt". */
const KEEP_THE_NAME = 'application/octet-stream';

export function deviceFiles(clock: Clock, ids: Ids): Files {
  const offers = Platform.OS === 'ios' ? 'copies' : 'originals';
  const { receive, stage, trimSaved, sweep } = createTransfers({ disk, clock, ids, offers });
  void sweep();

  return {
    async pick({ multiple }) {
      // Every type is allowed: content decides the format, and providers mislabel files.
      const picked = await unlessCancelled(pick({ allowMultiSelection: multiple }));
      return Promise.all((picked ?? []).map(receive));
    },

    async save(file) {
      const sourceUris = [await stage(file)];
      const saved = await unlessCancelled(
        saveDocuments({ sourceUris, fileName: file.name, mimeType: KEEP_THE_NAME, copy: true }),
      );
      if (saved?.[0].error) throw new Error(saved[0].error);
      if (saved && Platform.OS === 'android') await trimSaved(sourceUris[0], saved[0].uri);
      return saved !== null;
    },

    async share(file) {
      const url = await stage(file);
      if (Platform.OS === 'ios') {
        await Share.share({ url });
      } else {
        // The built-in Share drops files on Android. This library is linked there only.
        const { default: FileShare } = await import('react-native-share');
        await FileShare.open({ url, type: file.mimeType, failOnCancel: false });
      }
    },

    onOpened(listener) {
      async function deliver(): Promise<void> {
        const opened = await NativeOpenedFiles.take();
        if (opened.length > 0) listener(await Promise.all(opened.map(receive)));
      }
      const subscription = NativeOpenedFiles.onArrived(deliver);
      void deliver();
      return () => subscription.remove();
    },
  };
}
