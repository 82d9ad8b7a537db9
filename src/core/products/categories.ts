import { z } from 'zod';
import {
  type CommandContext,
  type Database,
  type Page,
  type PageRequest,
  type TableRow,
  getRowById,
  hasRows,
  insertRows,
  matchesSearch,
  selectPage,
} from '../database';
import { AppError, createCaseKey, createRequiredField, createSearchKey, parseInput, parseText } from '../lib';

declare module '../lib/errors' {
  interface ErrorParameters {
    categoryNameTaken: { name: string };
    categoryInUse: { name: string };
  }
}

export type Category = TableRow<'categories'>;
export type CategorySummary = Category & { productCount: number };

export const categorySchema = z.object({
  id: z.string().optional(),
  name: createRequiredField(parseText),
});

export type CategoryInput = z.input<typeof categorySchema>;

/** `productCount` leaves out archived products. */
export function listCategories(
  database: Database,
  { searchText }: { searchText?: string },
  page?: PageRequest,
): Promise<Page<CategorySummary>> {
  const query = database
    .selectFrom('categories')
    .selectAll()
    .select((builder) =>
      builder
        .selectFrom('products')
        .select(({ fn }) => fn.countAll<number>().as('rowCount'))
        .whereRef('products.categoryId', '=', 'categories.id')
        .where('products.isArchived', '=', false)
        .$asScalar()
        .$notNull()
        .as('productCount'),
    )
    .where(matchesSearch('searchKey', searchText));
  return selectPage(query, { table: 'categories', columns: ['searchKey', 'id'], direction: 'asc' }, page);
}

export function getCategory(database: Database, id: string): Promise<Category> {
  return getRowById(database, 'categories', id);
}

/** Creates the category, or renames it where `input.id` is set. Returns its ID. */
export async function saveCategory(context: CommandContext, input: CategoryInput): Promise<string> {
  const { transaction } = context;
  const { name } = parseInput(categorySchema, input);
  const id = input.id ? (await getCategory(transaction, input.id)).id : context.generateId();
  const duplicate = await transaction
    .selectFrom('categories')
    .select('name')
    .where('nameKey', '=', createCaseKey(name))
    .where('id', '<>', id)
    .executeTakeFirst();
  if (duplicate) throw new AppError('categoryNameTaken', duplicate, 'name');
  if (input.id)
    await transaction.updateTable('categories').set(createNameColumns(name)).where('id', '=', id).execute();
  else await insertCategories(context, [{ id, name }]);
  return id;
}

/** Inserts categories whose names the caller has validated and found unused. */
export async function insertCategories(
  { transaction, clock }: CommandContext,
  categories: readonly Pick<Category, 'id' | 'name'>[],
): Promise<void> {
  const createdAt = clock.getTime();
  await insertRows(
    transaction,
    'categories',
    categories.map(({ id, name }) => ({ id, ...createNameColumns(name), createdAt })),
  );
}

export async function deleteCategory({ transaction }: CommandContext, id: string): Promise<void> {
  const { name } = await getCategory(transaction, id);
  if (await hasRows(transaction.selectFrom('products').where('categoryId', '=', id)))
    throw new AppError('categoryInUse', { name });
  await transaction.deleteFrom('categories').where('id', '=', id).execute();
}

function createNameColumns(name: string): Pick<Category, 'name' | 'nameKey' | 'searchKey'> {
  return { name, nameKey: createCaseKey(name), searchKey: createSearchKey(name) };
}
