import { routes } from '../core/src';
import { fill, paced } from './app';

export const tab = (name) => [name, 'tab'];
export const radio = (name) => [name, 'radio'];
/** A tap that is meant to count every time, as on a stepper. */
export const tapOnce = (name) => (page) => controlNamed(page, name).click();

export function controlNamed(page, step) {
  const [name, role = 'button'] = [step].flat();
  return page.getByRole(role, { name, exact: typeof name === 'string' }).last();
}

/**
 * Taps a control, and the same spot again 60 and 280 ms later. Each tap carries its own time, as on a phone, so a busy
 * machine cannot stretch the gaps. The last one waits for `meanwhile`, to land on whatever has appeared by then.
 */
export async function doubleTap(page, control, meanwhile = () => page.waitForTimeout(100)) {
  await paced(() => control.click({ trial: true }));
  const { x, y, width, height } = await control.boundingBox();
  const browser = await page.context().newCDPSession(page);
  const first = Date.now();
  const tapAfter = async (gapMs) => {
    const touch = {
      x: x + width / 2,
      y: y + height / 2,
      button: 'left',
      clickCount: 1,
      timestamp: (first + gapMs) / 1000,
    };
    for (const type of ['mousePressed', 'mouseReleased'])
      await browser.send('Input.dispatchMouseEvent', { type, ...touch });
  };
  await tapAfter(0);
  await tapAfter(60);
  await meanwhile();
  await tapAfter(280);
  await browser.detach();
}

/** A step is a button's name, `[name, role]`, `{label: text}` to type, or a function. Every tap is a double tap. */
export async function follow(page, steps, shop) {
  for (const step of steps) {
    if (typeof step === 'function') await step(page, shop);
    else if (step.constructor !== Object) await doubleTap(page, controlNamed(page, step));
    else for (const [label, text] of Object.entries(step)) await fill(page, label, text);
  }
}

const NO_WRITES = ['refreshTokens', 'settleWrite', 'settleAccountWrite'];

function writeNameOf(request) {
  const { pathname, searchParams } = new URL(request.url());
  if (request.method() === 'GET' || searchParams.get('dryRun') === 'true') return undefined;
  const matches = ({ method, path }) =>
    method === request.method() && new RegExp(`^${path.replace(/:\w+/g, '[^/]+')}$`).test(pathname);
  return Object.keys(routes).find((name) => matches(routes[name]) && !NO_WRITES.includes(name));
}

/** Stands between the app and the real server. `saved()` names each write that took effect, once for each key. */
export async function watchWrites(page) {
  const savedByKey = new Map();
  const readsUnderWay = [];
  let trouble, readsHeldUntil, releaseReads;
  await page.route(
    (url) => !url.pathname.startsWith('/app/'),
    async (route, request) => {
      const name = writeNameOf(request);
      if (!name) {
        await readsHeldUntil;
        readsUnderWay.push(request.response().catch(() => undefined));
        return route.fallback();
      }
      releaseReads?.();
      const { loses, heldUntil } = trouble ?? {};
      trouble = undefined;
      if (loses === 'request') return route.abort();
      const response = await route.fetch();
      if (response.ok()) savedByKey.set(request.headers()['idempotency-key'], name);
      await heldUntil;
      // A form merges and resends after a 409, so the reply to lose is that of the write which is saved.
      if (loses && !response.ok()) trouble = { loses };
      return loses && response.ok() ? route.abort() : route.fulfill({ response });
    },
  );
  return {
    // Signing out on this device alone carries no key, and is tidying and no write.
    saved: () => [...savedByKey].flatMap(([key, name]) => (key ? name : [])),
    /** `{loses: 'request' | 'reply'}`, or `{heldUntil: promise}` for a late reply. */
    troubleNext: (next) => void (trouble = next),
    /** Waits until the screen has all that it asked for, so that nothing moves under a tap. */
    async readsDone() {
      for (let seen; seen !== readsUnderWay.length; await page.waitForTimeout(100))
        seen = (await Promise.all(readsUnderWay)).length;
    },
    /** Keeps the screen as it is until its next write, as between two polls. */
    holdReads() {
      readsHeldUntil = new Promise((resolve) => (releaseReads = resolve));
      // A form may read before it writes, to ask a question.
      setTimeout(releaseReads, 5000);
      return Promise.all(readsUnderWay);
    },
  };
}
