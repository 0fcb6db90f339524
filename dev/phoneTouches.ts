const isSheetOpen = (): boolean => document.querySelector('[aria-modal]') !== null;

/** Whether one of the app's own gestures, and not the browser's scrolling, takes this drag. */
function isGesture(event: TouchEvent, isSideways: boolean): boolean {
  const actions = event
    .composedPath()
    .map(node => node instanceof Element && getComputedStyle(node).touchAction);
  return actions.includes('none') || (isSideways && actions.includes('pan-y'));
}

/** Takes away the habits of a browser's touch handling that a phone's does not have. */
export function touchLikeAPhone(): void {
  let touch: { x: number; y: number; beganOnSheet: boolean; isGesture?: boolean } = {
    x: 0,
    y: 0,
    beganOnSheet: true,
  };
  addEventListener('pointerdown', ({ x, y }) => (touch = { x, y, beganOnSheet: isSheetOpen() }), true);

  // A browser clicks whatever is under a finger as it lifts, such as the sheet that a long press opened.
  function onClick(event: MouseEvent): void {
    if (event.detail > 0 && !touch.beganOnSheet && isSheetOpen()) event.stopPropagation();
  }
  addEventListener('click', onClick, true);

  // It also flings after a drag that scrolled nothing, and spends the next tap on stopping that.
  function onMove(event: TouchEvent): void {
    const { clientX, clientY } = event.touches[0];
    touch.isGesture ??= isGesture(event, Math.abs(clientX - touch.x) > Math.abs(clientY - touch.y));
    // A listener that may cancel would hold up the browser's own scrolling.
    if (!touch.isGesture) removeEventListener('touchmove', onMove, true);
    else if (event.cancelable) event.preventDefault();
    // As on a phone, React's own touch system hears no more of a drag that a gesture has taken.
    if (touch.isGesture && !(event.target as Element).closest('button, [role=checkbox], [aria-label=Pad]'))
      event.stopPropagation();
  }
  const watchMoves = (): void => addEventListener('touchmove', onMove, { capture: true, passive: false });
  addEventListener('touchend', watchMoves, true);
  watchMoves();
}
