import { useEffect, useMemo, useState, type PropsWithChildren, type ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';

import { useServices, useSettings } from './ServicesContext';
import { createTranslator, resolveAppLanguage } from '../i18n/createTranslator';

export function TranslationProvider({ children }: PropsWithChildren): ReactElement {
  const { environment } = useServices().device;
  const [preferredLanguages, setPreferredLanguages] = useState(() =>
    environment.getPreferredLanguages(),
  );
  const language = resolveAppLanguage(useSettings().language, preferredLanguages);
  const translator = useMemo(() => createTranslator(language), [language]);

  // Android keeps the app running while the system language changes.
  useEffect(
    () =>
      environment.subscribeToForeground(() =>
        setPreferredLanguages(environment.getPreferredLanguages()),
      ),
    [environment],
  );

  return <I18nextProvider i18n={translator}>{children}</I18nextProvider>;
}
