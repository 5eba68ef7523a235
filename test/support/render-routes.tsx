import { QueryClientProvider } from '@tanstack/react-query';
import { renderRouter } from 'expo-router/testing-library';
import type { ComponentType, ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';

import { createQueryClient } from '@/hooks/create-query-client';
import { addFeatureServices } from '@/services/app-services';
import { ServicesContext } from '@/stores/use-services';
import { createI18n } from '@/translations/create-i18n';

import { createFakeFeatureAdapters } from '../../dev/adapters/feature-adapters';
import {
  createTestServices,
  type TestServices,
  type TestServicesOptions,
} from './create-test-services';

/** Test services with every fake adapter, after their first sync has ended. */
export async function createScreenServices(
  options: TestServicesOptions = {},
): Promise<TestServices> {
  const services = await createTestServices({ ...options, adapters: createFakeFeatureAdapters() });
  await services.teamSync.sync();
  return services;
}

/** Renders only `routes`, in English, which loads much less code than the whole app. */
export function renderRoutes(
  coreServices: TestServices,
  routes: Record<string, ComponentType>,
  initialUrl: string,
): void {
  const services = addFeatureServices(coreServices);
  const queryClient = createQueryClient(services);
  const i18n = createI18n('en');

  function Providers({ children }: { children: ReactNode }) {
    return (
      <ServicesContext value={services}>
        <QueryClientProvider client={queryClient}>
          <I18nextProvider i18n={i18n}>{children}</I18nextProvider>
        </QueryClientProvider>
      </ServicesContext>
    );
  }

  renderRouter(routes as Parameters<typeof renderRouter>[0], { initialUrl, wrapper: Providers });
}
