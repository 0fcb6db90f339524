import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { NameSheet } from '../../component/sheet/NameSheet';
import { useSheets } from '../../component/sheet/sheets';
import { layout } from '../../component/theme/layout';
import { Chip } from '../../component/ui/Chip';
import { Choices } from '../../component/ui/Choices';
import { Text } from '../../component/ui/Text';
import { TextField } from '../../component/ui/TextField';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { pickAndImport } from '../../redux/importing/thunks';
import { createFolder } from '../../redux/library/folders';
import { addPatterns } from '../../redux/library/patterns';
import { attempt } from '../../redux/messages/attempt';
import { folderNameProblem } from '../../utils/pattern/names';
import { useAppNavigation } from '../routes';
import { useOpenPattern } from '../shared/useOpenPattern';

const NEW_FOLDER = 'new';

export function NewPatternSheet({ initialFolderId }: { initialFolderId: string | null }): ReactNode {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const sheets = useSheets();
  const open = useOpenPattern();
  const folders = useAppSelector(state => state.library.folders);
  const [choice, setChoice] = useState(initialFolderId);
  const [folderName, setFolderName] = useState('');
  const [folderProblem, setFolderProblem] = useState<string | null>(null);

  /** Makes the folder if it is a new one, and goes on with its id. Null if either step fails. */
  async function inFolder(next: (folderId: string | null) => unknown): Promise<unknown> {
    const problem = choice === NEW_FOLDER ? folderNameProblem(folderName, folders) : null;
    setFolderProblem(problem);
    if (problem) return null;
    return dispatch(
      attempt(async () => {
        const folderId = choice === NEW_FOLDER ? await dispatch(createFolder(folderName)) : choice;
        // If the next step fails, trying again must not make the folder twice.
        setChoice(folderId);
        await next(folderId);
      }, "Couldn't create it. Check that there is free space, and try again."),
    );
  }

  const create = (name: string): Promise<unknown> =>
    inFolder(async folderId => {
      const [id] = await dispatch(addPatterns([{ name, events: [] }], folderId));
      await open(id);
    });

  const browseStarters = (name?: string): Promise<unknown> =>
    inFolder(folderId => {
      sheets.close();
      navigation.navigate('Starters', { folderId, name });
    });

  const choices = [
    { value: null, label: 'No folder' },
    ...folders.map(({ id, name }) => ({ value: id, label: name })),
    { value: NEW_FOLDER, label: 'New folder' },
  ];
  return (
    <NameSheet title="New pattern" action="Create" placeholder="Payment success" onSubmit={create}>
      {name => (
        <>
          <View>
            <Text variant="caption">Folder</Text>
            <Choices label="Folder" choices={choices} value={choice} onChange={setChoice} />
          </View>
          {choice === NEW_FOLDER && (
            <TextField
              label="Folder name"
              value={folderName}
              problem={folderProblem}
              onChangeText={setFolderName}
              autoFocus
            />
          )}
          <View>
            <Text variant="caption">Or begin with</Text>
            <View style={layout.chips}>
              <Chip label="Starters" icon="Sparkles" onPress={() => browseStarters(name)} />
              <Chip
                label="Sound or MIDI"
                icon="Music"
                onPress={() => inFolder(folderId => void dispatch(pickAndImport(folderId, name)))}
              />
            </View>
          </View>
        </>
      )}
    </NameSheet>
  );
}
