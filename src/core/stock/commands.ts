import type { CommandContext } from '../database';
import { AppError, assertNotFuture, getStartOfDay, parseInput, toCalendarDate } from '../lib';
import { postMovements } from './ledger';
import {
  type MovementInput,
  type StockOptions,
  canReverseMovement,
  getSignedQuantity,
  movementSchema,
  splitSignedQuantity,
} from './model';
import { getMovement } from './queries';

const NOON_OFFSET_MS = 12 * 60 * 60 * 1000;

/** Records a manual movement: at the current time when dated today, and at noon when backdated. */
export async function recordMovement(
  context: CommandContext,
  input: MovementInput,
  options?: StockOptions,
): Promise<void> {
  const values = parseInput(movementSchema, input);
  const currentTime = context.clock.getTime();
  const today = toCalendarDate(currentTime);
  assertNotFuture(values.date, today);
  const date = values.date === today ? currentTime : getStartOfDay(values.date) + NOON_OFFSET_MS;
  await postMovements(context, [{ ...values, date, source: 'manual' }], options);
}

/** Corrects a manual movement by recording its opposite. */
export async function reverseMovement(
  context: CommandContext,
  id: string,
  options?: StockOptions,
): Promise<void> {
  const movement = await getMovement(context.transaction, id);
  if (!canReverseMovement(movement)) throw new AppError('movementNotReversible', {});
  const opposite = splitSignedQuantity(-getSignedQuantity(movement));
  await postMovements(
    context,
    [{ ...opposite, productId: movement.productId, source: 'manual', reversedMovementId: id }],
    options,
  );
}
