import { errorCodes, isErrorWithCode } from '@react-native-documents/picker';

/** The system's pickers reject when the user cancels, which is no error: it gives null. */
export async function unlessCancelled<Result>(picking: Promise<Result>): Promise<Result | null> {
  try {
    return await picking;
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return null;
    throw error;
  }
}
