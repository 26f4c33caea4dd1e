import { useEffect, useState } from 'react';
import { useCompany } from '../../features/company/companyHooks';
import { useIsOnline } from '../../features/sync/syncHooks';
import { useTypeDescriptions } from '../../features/templates/templatesHooks';
import { CatalogPreloader } from '../catalog/CatalogPreloader';

// Lets Home read its own collections first.
const START_DELAY_MS = 1500;

const TemplatePreloader = () => {
  useTypeDescriptions();
  return null;
};

/** Loads what screens need to open at once and offline, before they are first opened. */
export const Preloader = () => {
  const isOnline = useIsOnline();
  const company = useCompany();
  const [isStarted, setIsStarted] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsStarted(true), START_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <>
      <CatalogPreloader />
      {isStarted && isOnline && company?.isSetupComplete && (
        <TemplatePreloader />
      )}
    </>
  );
};
