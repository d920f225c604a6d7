import { IS_LIVE, isWidePage, showDataLabel, showPhoneFrame } from './frame';

// A wide page loads itself again in the phone frame, so that the app's window
// has a phone's dimensions.
const isTopWindow = window === window.parent;

if (isTopWindow && !IS_LIVE) {
  showDataLabel();
}
if (isTopWindow && isWidePage()) {
  showPhoneFrame();
} else {
  const { startPreview } = await import('./startPreview');
  await startPreview();
}
