import { useEvent } from 'expo';
import { SharedObjectDouble, useReleasingPlayer } from './sharedObject';

/** Every player that the app has created, oldest first. */
export const audioPlayers = [];

class AudioPlayer extends SharedObjectDouble {
  uri;
  playing = false;
  currentTime = 0;
  /** Zero, as for a file without a duration in its header. */
  duration = 0;

  constructor(uri) {
    super();
    this.uri = uri;
  }

  get currentStatus() {
    const { playing, currentTime, duration } = this;
    return {
      playing,
      currentTime,
      duration,
      didJustFinish: false,
      error: null,
    };
  }

  /** `didJustFinish` and `error` appear in one event only, as on both platforms. */
  updateStatus(changes) {
    this.assertNotReleased();
    Object.assign(this, changes);
    this.emit('playbackStatusUpdate', { ...this.currentStatus, ...changes });
  }

  play() {
    this.updateStatus({ playing: true });
  }

  pause() {
    this.updateStatus({ playing: false });
  }

  async seekTo(currentTime) {
    this.updateStatus({ currentTime });
  }
}

function createAudioPlayer(uri) {
  const player = new AudioPlayer(uri);
  audioPlayers.push(player);
  return player;
}

export function useAudioPlayer(uri) {
  return useReleasingPlayer(createAudioPlayer, uri);
}

export function useAudioPlayerStatus(player) {
  return useEvent(player, 'playbackStatusUpdate', player.currentStatus);
}
