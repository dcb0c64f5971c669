import { Platform } from 'react-native';
import { setAppState } from './appState';

function createPermission() {
  return { status: 'undetermined', promptAnswer: 'granted', promptCount: 0 };
}

/** `promptAnswer` is what the user chooses when asked. Set `status` to change it in the system's settings. */
export const permissionState = {
  camera: createPermission(),
  microphone: createPermission(),
};

export function resetPermissions() {
  permissionState.camera = createPermission();
  permissionState.microphone = createPermission();
}

export function isGranted(device) {
  return permissionState[device].status === 'granted';
}

export async function getPermission(device) {
  const { status, promptCount } = permissionState[device];
  const maxPromptCount = Platform.OS === 'ios' ? 1 : 2;
  return {
    status,
    granted: status === 'granted',
    canAskAgain: status !== 'denied' || promptCount < maxPromptCount,
    expires: 'never',
  };
}

export async function requestPermission(device) {
  const permission = permissionState[device];
  const { granted, canAskAgain } = await getPermission(device);
  const showsPrompt = !granted && canAskAgain;
  // Android pauses the activity for every request, even one that shows no prompt.
  const leavesForeground = showsPrompt || Platform.OS === 'android';
  if (leavesForeground)
    setAppState(Platform.OS === 'ios' ? 'inactive' : 'background');
  if (showsPrompt) {
    permission.promptCount += 1;
    permission.status = permission.promptAnswer;
  }
  if (leavesForeground) setAppState('active');
  return getPermission(device);
}
