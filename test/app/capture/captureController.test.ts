import { CaptureController } from '@/services/capture/captureController';
import { advanceClock } from '../../support/app/capture';

function createDeferred() {
  const deferred = {};
  deferred.promise = new Promise((resolve, reject) =>
    Object.assign(deferred, { resolve, reject }),
  );
  return deferred;
}

function flushPromises() {
  return new Promise(resolve => setTimeout(resolve));
}

let controller;
let media;
/** One deferred result for each call of `completeCapture`. */
let saves;

beforeEach(() => {
  saves = [];
  media = {
    beginCapture: async kind => ({ kind }),
    getAvailableBytes: async () => 1000,
    cancelCapture: jest.fn(async () => {}),
    completeCapture() {
      saves.push(createDeferred());
      return saves.at(-1).promise;
    },
  };
  controller = new CaptureController(media, () => {});
});

async function takePhoto(takePicture = async () => 'file:///photo.jpg') {
  controller.takePhoto(takePicture);
  await flushPromises();
}

describe('while a photo is being saved', () => {
  beforeEach(async () => {
    performance.now = () => 0;
    await takePhoto();
  });

  test('the preview waits for the save', async () => {
    expect(controller.state.status).toBe('saving');

    saves[0].resolve({ id: 'first' });
    await flushPromises();

    expect(controller.state.status).toBe('saved');
  });

  test('the second tap of a double tap is ignored', async () => {
    advanceClock(0.3);

    await takePhoto();

    expect(saves).toHaveLength(1);
  });

  test('a later tap takes another photo, and the preview waits for both', async () => {
    advanceClock(1);
    await takePhoto();

    saves[1].resolve({ id: 'second' });
    await flushPromises();
    expect(controller.state.status).toBe('saving');
    saves[0].resolve({ id: 'first' });
    await flushPromises();

    expect(controller.state.evidence).toEqual({ id: 'second' });
  });

  test('its failure is not hidden by a later photo', async () => {
    advanceClock(1);
    await takePhoto();

    saves[0].reject(new Error('Disk full'));
    saves[1].resolve({ id: 'second' });
    await flushPromises();

    expect(controller.state.status).toBe('saveFailed');
  });

  test('one retry covers every photo that failed to save', async () => {
    advanceClock(1);
    await takePhoto();
    for (const save of saves.splice(0)) save.reject(new Error('Disk full'));
    await flushPromises();

    void controller.retrySave();

    expect(saves).toHaveLength(2);
  });
});

test('a recorder that starts after the screen has closed is stopped', async () => {
  const start = createDeferred();
  const recorder = {
    output: Promise.resolve('file:///audio.m4a'),
    stop: jest.fn(),
  };
  controller.startRecording('audio', () => start.promise);
  await flushPromises();

  await controller.finishCapture('interrupted');
  start.resolve(recorder);
  await flushPromises();

  expect(recorder.stop).toHaveBeenCalled();
  expect(media.cancelCapture).toHaveBeenCalled();
  expect(controller.state).toEqual({ status: 'idle' });
});

test('finishing gives up waiting for a camera that never answers', async () => {
  await takePhoto(() => createDeferred().promise);
  jest.useFakeTimers();

  const finished = controller.finishCapture('requested');
  jest.runOnlyPendingTimers();
  jest.useRealTimers();
  await finished;

  expect(controller.state.status).toBe('takingPhoto');
});
