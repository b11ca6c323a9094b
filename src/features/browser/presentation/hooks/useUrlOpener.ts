import { router } from 'expo-router';

import { routes } from '@/navigation/routes';
import { useServices } from '@/services/ServicesContext';
import { showToast } from '@/store/toast';

import { getUrlTarget } from '../../domain/urls';

const FAILURE_MESSAGE = 'This phone has no app that can open that.';

interface UrlOpener {
  /** Opens a URL that staff wrote: in the in-app browser where possible. */
  openLink: (url: string, title?: string) => void;
  /** Hands `url` to another app, whatever its scheme. */
  openExternally: (url: string) => void;
}

export function useUrlOpener(): UrlOpener {
  const { config, externalApps } = useServices();

  function openExternally(url: string): void {
    externalApps.openUrl(url).catch(() => showToast(FAILURE_MESSAGE, 'danger'));
  }

  function openLink(url: string, title = ''): void {
    const target = getUrlTarget(url, config.platform);
    if (target === 'inAppBrowser') router.push(routes.browser(url, title));
    else if (target === 'externalApp') openExternally(url);
    else showToast('That link can’t be opened.', 'danger');
  }

  return { openLink, openExternally };
}
