import type { ReactNode } from 'react';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';
import { SheetPage } from './SheetPage';
import { useSheets } from './sheets';

interface Props {
  title: string;
  text: string;
  action: string;
  onConfirm(): void;
}

export function ConfirmSheet({ title, text, action, onConfirm }: Props): ReactNode {
  const { close } = useSheets();
  function confirm(): void {
    close();
    onConfirm();
  }
  const buttons = (
    <>
      <Button label={action} kind="danger" onPress={confirm} />
      <Button label="Cancel" onPress={close} />
    </>
  );
  return (
    <SheetPage title={title} footer={buttons}>
      <Text color="secondary">{text}</Text>
    </SheetPage>
  );
}
