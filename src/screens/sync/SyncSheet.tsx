import type { ReactNode } from 'react';
import { SheetPage } from '../../component/sheet/SheetPage';
import { Button } from '../../component/ui/Button';
import { Notice } from '../../component/ui/Notice';
import { Text } from '../../component/ui/Text';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { attempt } from '../../redux/messages/attempt';
import { selectSyncBadge } from '../../redux/sync/selectors';
import { retrySync } from '../../redux/sync/slice';
import { answerNewAccount, chooseSyncFolder } from '../../redux/sync/thunks';
import type { AppThunk } from '../../redux/types';

const MOST_LISTED = 10;

export const chooseFolder = (): AppThunk<Promise<unknown>> =>
  attempt(chooseSyncFolder(), "Couldn't use that folder. Choose another.");

export function SyncSheet(): ReactNode {
  const dispatch = useAppDispatch();
  const badge = useAppSelector(selectSyncBadge);
  if (!badge) {
    return (
      <SheetPage title="Sync is off">
        <Text color="secondary">Your patterns stay on this phone. You can turn sync on in Settings.</Text>
      </SheetPage>
    );
  }

  const answer = (agreed: boolean): void =>
    void dispatch(attempt(answerNewAccount(agreed), "Couldn't switch accounts. Try again."));
  const remedies = {
    retry: (
      <Button
        label={badge.state === 'synced' ? 'Sync now' : 'Retry'}
        kind="primary"
        onPress={() => dispatch(retrySync())}
      />
    ),
    'choose-folder': <Button label="Choose folder" kind="primary" onPress={() => dispatch(chooseFolder())} />,
    'confirm-account': (
      <>
        <Button label="Sync with this account" kind="primary" onPress={() => answer(true)} />
        <Button label="Turn sync off" onPress={() => answer(false)} />
      </>
    ),
  };
  return (
    <SheetPage title={badge.label} footer={remedies[badge.remedy]}>
      <Text color="secondary">{badge.reason}</Text>
      {badge.skipped.slice(0, MOST_LISTED).map(({ name, reason }) => (
        <Notice key={name} text={`${name} was left alone. ${reason}`} />
      ))}
      {badge.skipped.length > MOST_LISTED && (
        <Text variant="caption">and {badge.skipped.length - MOST_LISTED} more</Text>
      )}
    </SheetPage>
  );
}
