import { View } from 'react-native';
import { SharedObjectDouble, useReleasingPlayer } from './sharedObject';

/** Every player that the app has created, oldest first. */
export const videoPlayers = [];

class VideoPlayer extends SharedObjectDouble {
  uri;
  status = 'readyToPlay';
  playing = false;

  constructor(uri) {
    super();
    this.uri = uri;
  }

  play() {
    this.assertNotReleased();
    this.playing = true;
  }

  pause() {
    this.assertNotReleased();
    this.playing = false;
  }

  /** Reports a source that cannot be loaded, such as an expired signed URL. */
  failPlayback() {
    this.status = 'error';
    this.emit('statusChange', {
      status: 'error',
      error: { message: 'Source error' },
    });
  }

  async generateThumbnailsAsync(times) {
    this.assertNotReleased();
    return times.map(() => ({ width: 320, height: 180, release() {} }));
  }
}

export function createVideoPlayer(uri) {
  const player = new VideoPlayer(uri);
  videoPlayers.push(player);
  return player;
}

export function useVideoPlayer(uri) {
  return useReleasingPlayer(createVideoPlayer, uri);
}

export function VideoView(props) {
  return <View testID="video-view" {...props} />;
}
