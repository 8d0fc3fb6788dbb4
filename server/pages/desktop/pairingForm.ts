import { CODE_LENGTH, MAX_LABEL_LENGTH, tidyCode } from '@/protocol/desktop';

import { pair } from './api';
import { byId } from './dom';

const form = byId<HTMLFormElement>('pairing');
const code = byId<HTMLInputElement>('code');
const label = byId<HTMLInputElement>('device-label');
const button = byId<HTMLButtonElement>('pair');

function showError(message: string) {
  byId('code-error').textContent = message;
  code.ariaInvalid = String(message !== '');
  if (message) code.focus();
}

export function showPairingForm(isShown: boolean) {
  const wasHidden = form.hidden;
  form.hidden = !isShown;
  if (isShown && wasHidden) code.focus();
}

export function onPaired(listener: () => Promise<void>) {
  label.maxLength = MAX_LABEL_LENGTH;
  code.oninput = () => showError('');
  form.onsubmit = async (event) => {
    event.preventDefault();
    const typed = tidyCode(code.value);
    if (typed.length !== CODE_LENGTH) return showError(`The code has ${CODE_LENGTH} characters.`);
    button.disabled = true;
    await pair(typed, label.value.trim() || label.placeholder).then(
      () => {
        code.value = '';
        return listener();
      },
      (error: Error) => showError(error.message),
    );
    button.disabled = false;
  };
}
