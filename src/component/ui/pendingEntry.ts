// A phone tells a field of its blur only after the press that caused it has run. So the field being
// typed in leaves its commit here, and whatever acts on the typed value calls it first.

let pending: (() => void) | null = null;

export function holdEntry(commit: (() => void) | null): void {
  pending = commit;
}

export function commitEntry(): void {
  const commit = pending;
  pending = null;
  commit?.();
}
