import type { CommandContext, Database } from '../../../database';
import { AppError, type ProgressReporter, createCaseKey } from '../../../lib';
import { type Party, type PartyValues, partySchema, toPartyInput, writeParties } from '../../../parties';
import { PARTY_COLUMNS } from '../../entities';
import type { FieldTexts } from '../model';
import type { MatchRule } from '../planning/match-rows';
import type { PlanRequest, RowPlan } from '../planning/model';
import { planRows } from '../planning/plan-rows';

/** Everything in the database that the plan of a customer or supplier import depends on. */
interface PartyState {
  parties: Party[];
  openOrders: { partyId: string | null; kind: 'sale' | 'purchase' }[];
}

export interface PartyPlan extends RowPlan<PartyValues> {
  recordType: 'party';
  state: PartyState;
}

const FIELDS = PARTY_COLUMNS.map(({ field }) => field);
const CLEARED_VALUES = { company: '', email: '', phone: '', address: '', taxId: '', notes: '' };

/** By name and email; then by name alone, where the row or the stored party has no email. */
const MATCH_RULES: readonly MatchRule[] = [
  { getRowKey: (values) => values.email !== undefined && createIdentityKey(values) },
  { getRowKey: (values) => !values.email && createNameKey(values), getRecordKey: createNameKey },
  {
    getRowKey: createNameKey,
    getRecordKey: (values) => !values.email && createNameKey(values),
    isExclusive: true,
  },
];

/** Unedited rows pair off first. Of the exported rows that remain, one with the same name or email was edited. */
const EXPORT_MATCH_RULES: readonly MatchRule[] = [
  { getRowKey: (values) => JSON.stringify(FIELDS.map((field) => values[field])), isInterchangeable: true },
  { getRowKey: createIdentityKey },
  { getRowKey: createNameKey, isExclusive: true },
  { getRowKey: ({ email = '' }) => createCaseKey(email), isExclusive: true },
];

export async function loadPartyState(database: Database): Promise<PartyState> {
  return {
    parties: await database.selectFrom('parties').selectAll().where('isWalkIn', '=', false).execute(),
    openOrders: await database
      .selectFrom('orders')
      .select(['partyId', 'kind'])
      .distinct()
      .where('status', 'in', ['draft', 'confirmed'])
      .execute(),
  };
}

export async function planParties(
  request: PlanRequest,
  state: PartyState,
  reportProgress: ProgressReporter,
): Promise<PartyPlan> {
  const role = request.entity === 'suppliers' ? 'supplier' : 'customer';
  const records = state.parties.map((party) => ({
    id: party.id,
    isArchived: party.isArchived,
    values: toPartyInput(party),
  }));
  const openOrderKeys = new Set(state.openOrders.map(({ kind, partyId }) => `${kind}:${partyId}`));
  const plan = await planRows(
    request,
    records,
    {
      schema: partySchema,
      fields: FIELDS,
      defaults: toPartyInput({ kind: role }),
      clearedValues: CLEARED_VALUES,
      matchRules: MATCH_RULES,
      exportMatchRules: EXPORT_MATCH_RULES,
      // A known export tells namesakes apart.
      listUniqueKeys: (values, isExported) => [
        { field: 'name', key: values.name && createIdentityKey(values), isShared: isExported },
      ],
      reviseChanges(changes, { id, values: { kind, name } }, { row, exported }) {
        // Only the Kind cell of a known export can take a role away.
        if (!exported || !row.values.kind) {
          if (kind === 'both' || kind === (row.values.kind || role)) delete changes.kind;
          else changes.kind = 'both';
        }
        if (changes.kind === 'supplier' && openOrderKeys.has(`sale:${id}`))
          return new AppError('customerRoleInUse', { name }, 'kind');
        if (changes.kind === 'customer' && openOrderKeys.has(`purchase:${id}`))
          return new AppError('supplierRoleInUse', { name }, 'kind');
        return undefined;
      },
    },
    reportProgress,
  );
  return { ...plan, recordType: 'party', state };
}

export function commitParties(context: CommandContext, { rows }: PartyPlan): Promise<void> {
  return writeParties(
    context,
    rows.map(({ parsed }) => ({ ...parsed, id: parsed.id ?? context.generateId() })),
  );
}

function createNameKey({ name = '' }: FieldTexts): string {
  return createCaseKey(name).replace(/\s+/g, ' ');
}

function createIdentityKey(values: FieldTexts): string {
  return `${createNameKey(values)}\n${createCaseKey(values.email ?? '')}`;
}
