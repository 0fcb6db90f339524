import { useState, type ReactNode } from 'react';
import { cleanName, nameProblem } from '../../utils/pattern/names';
import { Button } from '../ui/Button';
import { TextField } from '../ui/TextField';
import { useBusy } from '../ui/useBusy';
import { SheetPage } from './SheetPage';
import { useSheets, useTypedTextGuard } from './sheets';

interface Props {
  title: string;
  action: string;
  /** What is wrong with the text, where the rules are not those of a pattern's name. */
  check?(text: string): string | null;
  initial?: string;
  placeholder?: string;
  /** Null means that it failed, and keeps the sheet and its text. */
  onSubmit(name: string): Promise<unknown>;
  /** The rest of the form. It gets the name so far, if that is a valid one. */
  children?(name: string | undefined): ReactNode;
}

export function NameSheet({
  title,
  action,
  check = nameProblem,
  initial = '',
  placeholder,
  onSubmit,
  children,
}: Props): ReactNode {
  const { close } = useSheets();
  const [text, setText] = useState(initial);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const problem = check(text);
  useTypedTextGuard(text.trim() !== '' && text !== initial);

  const [isBusy, submit] = useBusy(async () => {
    setWasSubmitted(true);
    if (!problem && (await onSubmit(cleanName(text))) !== null) close();
  });

  return (
    <SheetPage
      title={title}
      footer={<Button label={action} kind="primary" disabled={isBusy} onPress={submit} />}
    >
      <TextField
        label="Name"
        value={text}
        placeholder={placeholder}
        problem={wasSubmitted || text.trim() ? problem : null}
        onChangeText={setText}
        onSubmitEditing={submit}
        autoFocus
        selectTextOnFocus={text === initial && initial !== ''}
      />
      {children?.(problem ? undefined : cleanName(text))}
    </SheetPage>
  );
}
