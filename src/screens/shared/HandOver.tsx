import type { ReactNode } from 'react';
import { View } from 'react-native';
import { layout } from '../../component/theme/layout';
import { Button } from '../../component/ui/Button';
import { copyText, saveFile, shareFile } from '../../redux/exporting/thunks';
import { useAppDispatch } from '../../redux/hooks';
import type { OutgoingFile } from '../../utils/services/files';

/** The ways a file leaves Thrum. They wait while there is no file yet. */
export function HandOver({ file, offersCopy }: { file?: OutgoingFile; offersCopy?: boolean }): ReactNode {
  const dispatch = useAppDispatch();
  const text = typeof file?.content === 'string' ? file.content : null;
  return (
    <>
      <View style={layout.wrap}>
        {offersCopy && (
          <Button
            label="Copy"
            icon="Copy"
            disabled={text === null}
            onPress={() => dispatch(copyText(text ?? ''))}
            style={layout.grow}
          />
        )}
        <Button
          label="Save to Files"
          icon="FolderDown"
          disabled={!file}
          onPress={() => file && dispatch(saveFile(file))}
          style={layout.grow}
        />
      </View>
      <Button
        label="Share"
        icon="Share"
        kind="primary"
        disabled={!file}
        onPress={() => file && dispatch(shareFile(file))}
      />
    </>
  );
}
