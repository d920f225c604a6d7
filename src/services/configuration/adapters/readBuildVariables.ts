import Config from 'react-native-config';

/** The variables of `.env`, as they were when the native app was built. */
export function readBuildVariables(): Record<string, string | undefined> {
  return Config;
}
