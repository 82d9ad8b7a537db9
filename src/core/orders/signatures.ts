import type { CommandContext, Database, TableRow } from '../database';
import { AppError, type NoParameters } from '../lib';
import { assertActionAllowed } from './model';
import { getOrderSummary } from './queries';

declare module '../lib/errors' {
  interface ErrorParameters {
    signatureEmpty: NoParameters;
  }
}

export type Signature = TableRow<'orderSignatures'>;
export type SignatureDrawing = Pick<Signature, 'svgPath' | 'width' | 'height'>;

export async function findSignature(database: Database, orderId: string): Promise<Signature | null> {
  return (
    (await database
      .selectFrom('orderSignatures')
      .selectAll()
      .where('orderId', '=', orderId)
      .executeTakeFirst()) ?? null
  );
}

/** Stores `drawing` as the order's signature, replacing any earlier one. */
export async function signOrder(
  { transaction, clock }: CommandContext,
  orderId: string,
  drawing: SignatureDrawing,
): Promise<void> {
  assertActionAllowed(await getOrderSummary(transaction, orderId), 'sign');
  if (drawing.svgPath === '') throw new AppError('signatureEmpty', {});
  await transaction
    .replaceInto('orderSignatures')
    .values({ ...drawing, orderId, signedAt: clock.getTime() })
    .execute();
  await transaction
    .updateTable('orders')
    .set({ updatedAt: clock.getTime() })
    .where('id', '=', orderId)
    .execute();
}
