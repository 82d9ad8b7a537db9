import { render } from '@testing-library/react-native';
import { createFormatters } from '../../../core/lib';
import { FormattersContext } from '../../hooks';
import { CardList } from '../lists';
import { ReportTableList } from './ReportTableList';

jest.mock('@react-navigation/native', () => ({ useNavigation: jest.fn() }));
jest.mock('../lists', () => ({ CardList: jest.fn(() => null) }));
jest.mock('./useOpenOrders');

function createList(labelTitle) {
  const table = { labelTitle, columns: [], rowCount: 200, getRow: () => ({ label: '', values: [] }) };
  return (
    <FormattersContext value={createFormatters('en')}>
      <ReportTableList table={table} onEndReached={jest.fn()} />
    </FormattersContext>
  );
}

test('renders the first rows of a new grouping alone, and does not take them for the end of the table', async () => {
  const { rerender } = await render(createList('Month'));
  await rerender(createList('Product'));
  expect(CardList.mock.calls.map(([{ rows, onEndReached }]) => [rows.length, Boolean(onEndReached)])).toEqual(
    [
      [201, true],
      [7, false],
      [201, true],
    ],
  );
});
