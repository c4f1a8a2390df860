import {createSignedInPlatform} from './startApp';
import {startDevice} from './startDevice';

const createPendingPromise = () => new Promise(() => {});

/** A device of a memory server whose writes can fail, whose process can be killed at a write, and whose responses can be lost. */
export class FaultyDevice {
  /** The running process, as `startDevice` returns it. */
  device;
  #server;
  #platform;
  #process;
  #storageFault = null;
  #lostResponse = null;

  static async start(server) {
    const faultyDevice = new FaultyDevice(
      server,
      await createSignedInPlatform(),
    );
    await faultyDevice.relaunch();
    await faultyDevice.device.sync();
    return faultyDevice;
  }

  constructor(server, platform) {
    this.#server = server;
    this.#platform = platform;
  }

  /** Lets `writeCount` writes succeed. `fault` then applies to the next: `fail`, `killBefore` or `killAfter`. */
  scheduleStorageFault({fault, writeCount}) {
    this.#storageFault = {fault, remainingCount: writeCount};
  }

  /** Lets `requestCount` requests succeed. The server then handles the next, but its response is lost. */
  scheduleLostResponse({requestCount}) {
    this.#lostResponse = {remainingCount: requestCount};
  }

  clearFaults() {
    this.#storageFault = null;
    this.#lostResponse = null;
  }

  /** Runs `action(device)` in a live process. Resolves to {status: 'confirmed' | 'failed' | 'killed', value?}. */
  async run(action) {
    if (!this.#process.isAlive) {
      await this.relaunch();
    }
    return Promise.race([
      action(this.device).then(
        value => ({status: 'confirmed', value}),
        () => ({status: 'failed'}),
      ),
      this.#process.exit.then(() => ({status: 'killed'})),
    ]);
  }

  /** Kills the process, wherever it is, and starts another on the same storage. */
  async relaunch() {
    this.#process?.kill();
    this.device?.stop();
    const appProcess = {isAlive: true, hasStarted: false};
    appProcess.exit = new Promise(resolve => {
      appProcess.kill = () => {
        appProcess.isAlive = false;
        resolve();
      };
    });
    this.#process = appProcess;
    this.device = await startDevice(this.#server, {
      platform: {
        ...this.#platform,
        openStorage: name => this.#openStorage(name, appProcess),
      },
      intercept: (_request, handle) =>
        appProcess.isAlive ? this.#respond(handle) : createPendingPromise(),
    });
    appProcess.hasStarted = true;
  }

  #respond(handle) {
    const response = handle();
    if (this.#lostResponse && this.#lostResponse.remainingCount-- === 0) {
      throw new Error('Network Error');
    }
    return response;
  }

  #openStorage(name, appProcess) {
    const storage = this.#platform.openStorage(name);
    return {
      ...storage,
      setMany: entries =>
        this.#write(appProcess, () => storage.setMany(entries)),
      removeMany: keys =>
        this.#write(appProcess, () => storage.removeMany(keys)),
    };
  }

  async #write(appProcess, write) {
    if (!appProcess.isAlive) {
      return createPendingPromise();
    }
    const scheduled = appProcess.hasStarted ? this.#storageFault : null;
    if (!scheduled || scheduled.remainingCount-- !== 0) {
      return write();
    }
    if (scheduled.fault === 'fail') {
      throw new Error('The disk is full.');
    }
    if (scheduled.fault === 'killAfter') {
      await write();
    }
    appProcess.kill();
    return createPendingPromise();
  }
}
