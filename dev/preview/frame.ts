/** A scenario uses sample data in every mode. */
export const IS_LIVE =
  import.meta.env.MODE === 'live' &&
  !new URLSearchParams(window.location.search).get('scenario');

export const isWidePage = () =>
  window.matchMedia('(min-width: 780px) and (min-height: 520px)').matches;

export function showDataLabel() {
  document.body.insertAdjacentHTML(
    'afterbegin',
    '<p class="data-label">Sample data</p>',
  );
}

export function showPhoneFrame() {
  const phone = document.createElement('iframe');
  phone.className = 'phone';
  phone.title = 'Milecast on a phone';
  phone.src = window.location.href;
  const panel = document.createElement('aside');
  panel.id = 'panel';
  document.body.classList.add('framed');
  document.body.append(phone, panel);
}

/** Called in the app's window. Returns null when the app fills the page. */
export const getPanelElement = () =>
  window.parent.document.getElementById('panel');

/** Called in the app's window. */
export function setLandscape(isLandscape: boolean) {
  window.frameElement?.classList.toggle('landscape', isLandscape);
}

export function showError(message: string) {
  const element = document.createElement('p');
  element.className = 'preview-error';
  element.textContent = message;
  document.body.append(element);
}
