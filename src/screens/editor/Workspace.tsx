import { useRef, useState, type ReactNode } from 'react';
import { useScratch } from '../../component/timeline/scratch';
import type { Framing } from '../../component/timeline/useFraming';
import { selectArrangement } from '../../redux/editor/selectors';
import { useAppSelector } from '../../redux/hooks';
import { EditorTimeline } from './EditorTimeline';
import { Inspector } from './panels/Inspector';
import { PatternTools } from './panels/PatternTools';
import { RecordPanel } from './panels/RecordPanel';
import { SelectionTools } from './panels/SelectionTools';
import { Toolbar, type Tool } from './Toolbar';
import { Workbench } from './Workbench';

/** The timeline, and under it the panel for the present tool and selection. */
export function Workspace(): ReactNode {
  const arrangement = useAppSelector(selectArrangement);
  const scratch = useScratch(arrangement);
  const framing = useRef<Framing>(null);
  const [type, setType] = useState(useAppSelector(state => state.settings.defaultType));
  const [tool, setTool] = useState<Tool>('draw');

  function panel(): ReactNode {
    const { length } = arrangement.selection;
    if (tool === 'record') return <RecordPanel onTool={setTool} />;
    if (tool === 'select' || length > 1) return <SelectionTools onTool={setTool} />;
    return length === 1 ? <Inspector scratch={scratch} /> : <PatternTools framing={framing} />;
  }

  return (
    <Workbench
      renderCanvas={size => (
        <EditorTimeline
          {...size}
          ref={framing}
          scratch={scratch}
          type={type}
          isSelecting={tool === 'select'}
        />
      )}
      toolbar={<Toolbar type={type} tool={tool} onType={setType} onTool={setTool} />}
    >
      {panel()}
    </Workbench>
  );
}
