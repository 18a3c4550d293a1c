const ECHO_MS = 350;

const timers = new WeakMap<HTMLElement, number>();

/** Lets the second half of a double tap miss something that has just changed under the finger. */
export function ignoreEcho(target = document.documentElement): void {
  target.classList.add('untappable');
  clearTimeout(timers.get(target));
  timers.set(
    target,
    setTimeout(() => target.classList.remove('untappable'), ECHO_MS),
  );
}
