import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';

export type Routes = {
  Library: undefined;
  /** Shows the pattern that is open in the store. */
  Editor: undefined;
  /** Shows the Editor's selected event. */
  Curves: undefined;
  /** Several patterns export as a set with this name. */
  Export: { ids: string[]; setName?: string };
  Compare: { ids: string[] };
  Starters: { folderId: string | null; name?: string };
  Settings: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

export const useAppNavigation = useNavigation<NativeStackNavigationProp<Routes>>;
