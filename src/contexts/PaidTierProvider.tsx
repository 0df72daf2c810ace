import {
  useEffect,
  useMemo,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import {useTranslation} from 'react-i18next';
import {
  createEntitlementService,
  type EntitlementService,
} from '../services/entitlement/entitlementService';
import {
  createReminderScheduler,
  type ReminderScheduler,
} from '../services/reminders/reminderScheduler';
import {useApiClient} from './AccountProvider';
import {createRequiredContext} from './createRequiredContext';
import {useServices} from './ServicesContext';
import {useStores} from './StoresContext';

const [EntitlementContext, useEntitlementService] =
  createRequiredContext<EntitlementService>('EntitlementContext');
const [ReminderSchedulerContext, useReminderScheduler] =
  createRequiredContext<ReminderScheduler>('ReminderSchedulerContext');
export {useEntitlementService, useReminderScheduler};

/** Runs the paid tier's background work, which starts after the first render. */
export function PaidTierProvider({children}: PropsWithChildren): ReactElement {
  const {t} = useTranslation();
  const services = useServices();
  const stores = useStores();
  const apiClient = useApiClient();

  const entitlementService = useMemo(
    () => createEntitlementService(stores.entitlement, services, apiClient),
    [apiClient, services, stores],
  );
  useEffect(
    () => entitlementService.startSynchronizing(),
    [entitlementService],
  );

  // `t` changes with the language, so pending notifications are translated again.
  const reminderScheduler = useMemo(
    () => createReminderScheduler(stores, services, t),
    [services, stores, t],
  );
  useEffect(() => reminderScheduler.startScheduling(), [reminderScheduler]);

  return (
    <EntitlementContext value={entitlementService}>
      <ReminderSchedulerContext value={reminderScheduler}>
        {children}
      </ReminderSchedulerContext>
    </EntitlementContext>
  );
}
