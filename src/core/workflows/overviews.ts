import { type BackupState, findOverdueBackup } from '../backup';
import { type StockCountSummary, findStockCountSummary } from '../counting';
import type { Database } from '../database';
import { type OrderWithFulfilment, getOrderWithFulfilment } from '../fulfilment';
import type { CalendarDate } from '../lib';
import {
  type RevisionLink,
  type Signature,
  findSignature,
  getOrderSnapshot,
  listRevisionLinks,
} from '../orders';
import { type Party, getParty } from '../parties';
import { type BalanceTotal, type OrderPayments, findOrderPayments, sumBalances } from '../payments';
import { getSettings } from '../settings';
import { type Dashboard, getDashboard } from '../statistics';
import { type SampleDataStatus, getSampleDataStatus } from './sample-data/queries';

// Each query reads all that one screen shows, so that no late result moves a control under the trader's finger.

export interface BusinessOverview {
  dashboard: Dashboard;
  sampleDataStatus: SampleDataStatus;
  overdueBackup: BackupState | null;
  stockCount: StockCountSummary | null;
  /** Null unless payments are tracked. */
  balanceTotals: BalanceTotal[] | null;
}

export interface OrderOverview {
  order: OrderWithFulfilment;
  party: Party | undefined;
  /** The party's name on the issued document. */
  issuedName: string | undefined;
  revisionLinks: RevisionLink[];
  signature: Signature | null;
  /** Null unless payments are tracked. */
  payments: OrderPayments | null;
}

export async function getBusinessOverview(
  database: Database,
  today: CalendarDate,
): Promise<BusinessOverview> {
  const { hasPaymentTracking } = await getSettings(database);
  return {
    dashboard: await getDashboard(database, today),
    sampleDataStatus: await getSampleDataStatus(database),
    overdueBackup: await findOverdueBackup(database, today),
    stockCount: await findStockCountSummary(database),
    balanceTotals: hasPaymentTracking ? await sumBalances(database, { today }) : null,
  };
}

export async function getOrderOverview(database: Database, orderId: string): Promise<OrderOverview> {
  const { hasPaymentTracking } = await getSettings(database);
  const order = await getOrderWithFulfilment(database, orderId);
  return {
    order,
    party: order.partyId ? await getParty(database, order.partyId) : undefined,
    issuedName: (await getOrderSnapshot(database, order)).party?.name,
    revisionLinks: await listRevisionLinks(database, orderId),
    signature: await findSignature(database, orderId),
    payments: hasPaymentTracking ? await findOrderPayments(database, orderId) : null,
  };
}
