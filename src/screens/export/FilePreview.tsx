import type { ReactNode } from 'react';
import { View } from 'react-native';
import { layout } from '../../component/theme/layout';
import { CodePreview } from '../../component/ui/CodePreview';
import { EmptyState } from '../../component/ui/EmptyState';
import { Progress } from '../../component/ui/Progress';
import { messageFor } from '../../utils/refusal';
import type { Shipment } from '../../utils/shipment';
import type { TaskState } from '../shared/useTask';

export function FilePreview({ result, failure, progress }: TaskState<Shipment>): ReactNode {
  if (failure)
    return <EmptyState title="Couldn't export" text={messageFor(failure.error, 'Try another format.')} />;
  if (!result)
    return (
      <View style={layout.footer}>{progress > 0 && <Progress label="Exporting" value={progress} />}</View>
    );

  const { content, name } = result.file;
  if (typeof content !== 'string') {
    return (
      <EmptyState
        title={`${Math.ceil(content.length / 1000)} KB`}
        text="This file isn't text, so it has no preview. Share it or save it."
      />
    );
  }
  return content.trim() ? (
    <CodePreview key={name} text={content} />
  ) : (
    <EmptyState title="No events" text="Go back and tap the timeline to add one." />
  );
}
