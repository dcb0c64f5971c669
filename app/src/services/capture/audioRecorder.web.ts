import { openMicrophone } from './browser/mediaDevices';
import { startStreamRecorder } from './browser/streamRecorder';
import type { StartRecorder } from './types';

function readDecibels(analyser: AnalyserNode): number {
  const samples = new Float32Array(analyser.fftSize);
  analyser.getFloatTimeDomainData(samples);
  const energy = samples.reduce((sum, sample) => sum + sample ** 2, 0);
  return 10 * Math.log10(energy / samples.length);
}

// expo-audio's browser recorder exposes no data until it stops, so a closed tab would lose everything.
export const startAudioRecorder: StartRecorder = async options => {
  const stream = await openMicrophone();
  const recorder = startStreamRecorder('audio', stream, options);
  const audioContext = new AudioContext();
  const analyser = new AnalyserNode(audioContext, { fftSize: 4096 });
  audioContext.createMediaStreamSource(stream).connect(analyser);
  return {
    ...recorder,
    output: recorder.output.finally(() => void audioContext.close()),
    readDecibels: () => readDecibels(analyser),
  };
};
