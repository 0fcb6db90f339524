import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { IconName } from '../ui/Icon';
import { Row } from '../ui/Row';
import { SheetPage } from './SheetPage';
import { useSheets, type Sheets } from './sheets';

/** Either leads to another page of the sheet, or closes it and runs. */
export type MenuItem = { label: string; icon: IconName; detail?: string; isDanger?: boolean } & (
  | { page: ReactElement }
  | {
      run(): void;
      /** For a system picker, which iOS would dismiss along with a closing sheet. */
      staysOpen?: boolean;
    }
);

export function choose(item: MenuItem, sheets: Sheets): void {
  if ('page' in item) return sheets.show(item.page);
  if (!item.staysOpen) sheets.close();
  item.run();
}

export function Menu({ title, items }: { title: string; items: (MenuItem | false)[] }): ReactNode {
  const sheets = useSheets();
  return (
    <SheetPage title={title}>
      <View>
        {items.map(item => item && <Row key={item.label} {...item} onPress={() => choose(item, sheets)} />)}
      </View>
    </SheetPage>
  );
}
