import noop from 'lodash/noop';
import { Emitter } from '../emitter';
import type { AppUpdater } from './types';

const SCRIPT_URL = '/app/service-worker.js';
/** Includes the address that teachers type, which redirects to the app. */
const SCOPE = '/';

class ServiceWorkerUpdater extends Emitter implements AppUpdater {
  isUpdateReady = false;
  private registration: ServiceWorkerRegistration | undefined;

  async checkForUpdate(): Promise<void> {
    // Both calls reject while the server is unreachable.
    this.registration ??= await navigator.serviceWorker
      .register(SCRIPT_URL, { scope: SCOPE })
      .catch(() => undefined);
    await this.registration?.update().catch(noop);

    this.detectWaitingWorker();
    this.registration?.installing?.addEventListener('statechange', () =>
      this.detectWaitingWorker(),
    );
  }

  applyUpdate(): void {
    const waitingWorker = this.registration?.waiting;
    if (waitingWorker) {
      navigator.serviceWorker.addEventListener('controllerchange', () =>
        location.reload(),
      );
      waitingWorker.postMessage({ type: 'SKIP_WAITING' });
    } else {
      // Another tab has already activated the new version.
      location.reload();
    }
  }

  private detectWaitingWorker(): void {
    // The first installation also waits briefly, but without an active worker.
    if (!this.registration?.waiting || !this.registration.active) return;
    this.isUpdateReady = true;
    this.emit();
  }
}

export function createAppUpdater(): AppUpdater | undefined {
  // Some private windows and embedded browsers have no service workers.
  return 'serviceWorker' in navigator ? new ServiceWorkerUpdater() : undefined;
}
