const lastFocusByScreen = new WeakMap();
let currentScreen;

document.addEventListener('focusin', ({ target }) => {
  const screen = target.closest('main');
  if (screen) lastFocusByScreen.set(screen, target);
});

const moveFocus = () => {
  const screen = document.querySelector('main:not([aria-hidden=true] *)');
  if (!screen || screen === currentScreen) return;
  currentScreen = screen;

  lastFocusByScreen.get(screen)?.focus({ preventScroll: true });
  if (screen.contains(document.activeElement)) return;
  const heading = screen.querySelector('h1');
  heading?.setAttribute('tabindex', '-1');
  heading?.focus({ preventScroll: true });
};

/**
 * Hiding a screen drops the keyboard focus to the body. This moves it to the new
 * screen's heading or, after Back, to the element that last had it there.
 */
export const focusScreen = () => requestAnimationFrame(moveFocus);

/** Focuses a panel's `heading`. The returned function gives the focus back, if closing the panel dropped it. */
export const borrowFocus = heading => {
  const previousElement = document.activeElement;
  heading.setAttribute('tabindex', '-1');
  heading.focus({ preventScroll: true });
  return () => {
    if (document.activeElement === document.body)
      previousElement.focus({ preventScroll: true });
  };
};
