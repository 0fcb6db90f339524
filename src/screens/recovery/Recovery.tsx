import { Component, useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { Button } from '../../component/ui/Button';
import { EmptyState } from '../../component/ui/EmptyState';
import { Screen } from '../../component/ui/Screen';
import { crashed } from '../../redux/diagnostics/actions';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { importDismissed } from '../../redux/importing/slice';
import { stopPlayback } from '../../redux/playback/thunks';
import { selectSaveStatus } from '../../redux/saving/slice';
import { closePattern } from '../../redux/saving/thunks';

const SAVE_WORDS = {
  saved: 'Your work is saved.',
  saving: 'Saving your work…',
  failed: "Your latest edits aren't saved yet. Keep Thrum open while it tries again.",
};

function RecoveryScreen({ error, onRestart }: { error: unknown; onRestart(): void }): ReactNode {
  const dispatch = useAppDispatch();
  const status = useAppSelector(selectSaveStatus);
  useEffect(() => {
    void dispatch(closePattern());
    dispatch(stopPlayback());
    dispatch(importDismissed());
    dispatch(crashed(error, 'render'));
  }, [dispatch, error]);
  return (
    <Screen>
      <EmptyState
        title="Something went wrong"
        text={`Thrum couldn't show that screen. ${SAVE_WORDS[status]}`}
      >
        <Button label="Back to your patterns" kind="primary" onPress={onRestart} />
      </EmptyState>
    </Screen>
  );
}

interface State {
  failure: { error: unknown } | null;
}

/** Catches a screen that fails to render. The store lives on above it, so the open pattern can still be saved. */
export class Recovery extends Component<PropsWithChildren, State> {
  state: State = { failure: null };

  static getDerivedStateFromError(error: unknown): State {
    return { failure: { error } };
  }

  render(): ReactNode {
    const { failure } = this.state;
    return failure ? (
      <RecoveryScreen error={failure.error} onRestart={() => this.setState({ failure: null })} />
    ) : (
      this.props.children
    );
  }
}
