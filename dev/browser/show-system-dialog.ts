import type { SystemDialog } from '@/dev/stand-ins/system-ui';

function createElement<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  text: string,
  cssText: string,
): HTMLElementTagNameMap[Tag] {
  const element = document.createElement(tag);
  element.textContent = text;
  element.style.cssText = cssText;
  return element;
}

/** Draws what Android or another app would show, deliberately unlike Almari, and resolves to the choice. */
export function showSystemDialog({ title, message, choices }: SystemDialog): Promise<string> {
  const dialog = createElement(
    'dialog',
    '',
    'width:280px;padding:24px;border:0;border-radius:28px;font:14px system-ui',
  );
  dialog.ariaLabel = `Android: ${title}`;
  dialog.append(
    createElement('small', 'Android (simulated)', 'opacity:.7'),
    createElement('h2', title, 'margin:8px 0;font-weight:500'),
    createElement('p', message, 'white-space:pre-wrap;overflow-wrap:anywhere'),
  );
  document.body.append(dialog);
  dialog.addEventListener('cancel', (event) => event.preventDefault());
  dialog.showModal();
  return new Promise((resolve) => {
    for (const choice of choices) {
      const button = createElement(
        'button',
        choice,
        'width:100%;margin-top:8px;padding:14px;border:0;border-radius:20px',
      );
      button.addEventListener('click', () => {
        dialog.remove();
        resolve(choice);
      });
      dialog.append(button);
    }
  });
}
