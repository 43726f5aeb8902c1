import type { LocalNotification } from '@/adapters/types/notifications';

const MAX_NOTIFICATION_COUNT = 3;

const NOTIFICATION_HTML = `<!doctype html>
<style>
  body { display: flex; margin: 0; border-bottom: 1px solid #4b5563; background: #1f2937; }
  button { padding: 10px 16px; border: 0; background: none; color: white; font: 14px system-ui; cursor: pointer; }
  #open { flex: 1; text-align: left; white-space: pre-line; overflow-wrap: anywhere; }
  strong { display: block; }
</style>
<button id="open"><strong></strong><span></span></button>
<button id="dismiss" aria-label="Dismiss">✕</button>`;

export interface NotificationTray {
  addNotification(notification: LocalNotification, onTap: () => void): void;
  removeNotification(identifier: string): void;
  clearTray(): void;
}

/** Draws notifications above the app. Each is in a frame, because it is no part of the app's page. */
export function createNotificationTray(): NotificationTray {
  const tray = document.createElement('div');
  document.body.prepend(tray);
  Object.assign(document.body.style, { display: 'flex', flexDirection: 'column' });

  return {
    addNotification({ identifier, title, body }, onTap) {
      const frame = document.createElement('iframe');
      frame.id = identifier;
      frame.title = 'Notification';
      frame.srcdoc = NOTIFICATION_HTML;
      frame.style.cssText = 'display: block; width: 100%; height: 0; border: 0';
      frame.addEventListener('load', () => {
        const content = frame.contentDocument?.body;
        if (!content) return;
        content.querySelector('strong')?.append(title);
        content.querySelector('span')?.append(body);
        content.querySelector('#open')?.addEventListener('click', onTap);
        content.addEventListener('click', () => frame.remove());
        frame.style.height = `${content.offsetHeight}px`;
      });
      tray.prepend(frame);
      tray.children[MAX_NOTIFICATION_COUNT]?.remove();
    },
    removeNotification: (identifier) => tray.children.namedItem(identifier)?.remove(),
    clearTray: () => tray.replaceChildren(),
  };
}
