import { createContext, useContext, useEffect, type ReactElement } from 'react';

export interface Sheets {
  /** Opens a sheet, or takes the place of the open one. */
  show(page: ReactElement): void;
  close(): void;
  /** Closes as the user would, which asks first if typed text would be lost. */
  dismiss(): void;
  setHasTypedText(hasTypedText: boolean): void;
}

export const SheetsContext = createContext<Sheets | null>(null);

export function useSheets(): Sheets {
  const sheets = useContext(SheetsContext);
  if (!sheets) throw new Error('useSheets needs a SheetHost above it');
  return sheets;
}

export function useTypedTextGuard(hasTypedText: boolean): void {
  const { setHasTypedText } = useSheets();
  useEffect(() => {
    setHasTypedText(hasTypedText);
    return () => setHasTypedText(false);
  }, [hasTypedText, setHasTypedText]);
}
