import { useLinkingURL } from 'expo-linking';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type ComponentType } from 'react';
import { Gallery } from '../gallery/Gallery';

const GALLERY_URL_PATTERN = /\/gallery\/?$/;

/** Shows the component gallery in place of `App` when the app is opened at `/gallery`. */
export function withGallery(App: ComponentType): ComponentType {
  return function DevRoot() {
    const isGallery = GALLERY_URL_PATTERN.test(useLinkingURL() ?? '');
    useEffect(() => {
      if (isGallery) hideSplashScreen();
    }, [isGallery]);
    return isGallery ? <Gallery /> : <App />;
  };
}
