import {
  useMemo,
  useState,
  type ComponentType,
  type ReactElement,
} from 'react';
import { useColorScheme } from 'react-native';
import { Screen, type ScreenProps } from '@/components/layouts';
import { IconButton, TabBar, UiProvider } from '@/components/ui';
import { addTranslations, createI18n, getDeviceLanguage } from '@/locales/i18n';
import { getTranslations } from '@/locales/translations';
import { useFontsReady } from '@/themes';
import { AsidePage } from './AsidePage';
import { ContentPage } from './ContentPage';
import { ControlsPage } from './ControlsPage';
import { FeedbackPage } from './FeedbackPage';
import { FormsPage } from './FormsPage';
import { GridPage } from './GridPage';
import { ListPage } from './ListPage';
import { MatrixPage } from './MatrixPage';
import { SectionsPage } from './SectionsPage';
import { SortingPage } from './SortingPage';
import { TokensPage } from './TokensPage';

function withScreen(Content: ComponentType): ComponentType<ScreenProps> {
  return function ScrollingPage(screenProps) {
    return (
      <Screen {...screenProps}>
        <Content />
      </Screen>
    );
  };
}

const pages = {
  Tokens: withScreen(TokensPage),
  Controls: withScreen(ControlsPage),
  Forms: FormsPage,
  Content: withScreen(ContentPage),
  Feedback: withScreen(FeedbackPage),
  Matrix: withScreen(MatrixPage),
  List: ListPage,
  Sections: SectionsPage,
  Aside: AsidePage,
  Sorting: SortingPage,
  Grid: GridPage,
};
type PageName = keyof typeof pages;

const tabs = (Object.keys(pages) as PageName[]).map(label => ({
  value: label,
  label,
}));

/** Every component and state, in either color scheme and language. */
export function Gallery(): ReactElement | null {
  const areFontsReady = useFontsReady();
  const [isDark, setIsDark] = useState(useColorScheme() === 'dark');
  const [language, setLanguage] = useState(getDeviceLanguage);
  const [page, setPage] = useState<PageName>('Tokens');
  const i18n = useMemo(() => {
    const instance = createI18n(language);
    addTranslations(instance, getTranslations());
    return instance;
  }, [language]);
  if (!areFontsReady) return null;

  const Page = pages[page];
  const screenProps: ScreenProps = {
    title: 'Gallery',
    toolbar: (
      <TabBar label="Pages" tabs={tabs} value={page} onChange={setPage} />
    ),
    headerActions: (
      <>
        <IconButton
          icon="translate"
          label={language === 'en' ? 'Español' : 'English'}
          onPress={() => setLanguage(language === 'en' ? 'es' : 'en')}
        />
        <IconButton
          icon={isDark ? 'light-mode' : 'dark-mode'}
          label={isDark ? 'Light theme' : 'Dark theme'}
          onPress={() => setIsDark(!isDark)}
        />
      </>
    ),
  };

  return (
    <UiProvider i18n={i18n} scheme={isDark ? 'dark' : 'light'}>
      <Page {...screenProps} />
    </UiProvider>
  );
}
