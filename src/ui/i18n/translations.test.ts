import { LANGUAGES } from '.';
import { en } from './en';
import permissionTexts from './translations/permissions.json';

const PLURAL_KEY_PATTERN = /^(.*)_(zero|one|two|few|many|other)$/;
/** These forms may spell the count out, as in "one product". */
const OPTIONAL_COUNT_PATTERN = /_(zero|one|two)$/;

function flattenCatalogue(catalogue, prefix = '') {
  return Object.entries(catalogue).flatMap(([name, value]) =>
    typeof value === 'string' ? [[prefix + name, value]] : flattenCatalogue(value, `${prefix}${name}.`),
  );
}

function listParameters(text) {
  return [...text.matchAll(/{{(\w+)(?:, number)?}}/g)].map(([, name]) => name);
}

/** Maps each key that `language` needs, in all its plural forms, to the English text. */
function getExpectedTexts(language, englishCatalogue) {
  const englishTexts = new Map(flattenCatalogue(englishCatalogue));
  const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
  return new Map(
    [...englishTexts].flatMap(([key, text]) => {
      const stem = PLURAL_KEY_PATTERN.exec(key)?.[1];
      return stem
        ? pluralCategories.map((form) => [`${stem}_${form}`, englishTexts.get(`${stem}_other`) ?? text])
        : [[key, text]];
    }),
  );
}

function listProblems(language, catalogue, englishCatalogue) {
  const expectedTexts = getExpectedTexts(language, englishCatalogue);
  const texts = new Map(flattenCatalogue(catalogue));
  const problems = [...texts.keys()]
    .filter((key) => !expectedTexts.has(key))
    .map((key) => `${key}: extra key`);
  for (const [key, englishText] of expectedTexts) {
    if (!texts.get(key)) {
      problems.push(`${key}: missing key for "${englishText}"`);
      continue;
    }
    const expectedNames = listParameters(englishText);
    const names = listParameters(texts.get(key));
    for (const name of names)
      if (!expectedNames.includes(name)) problems.push(`${key}: extra parameter ${name}`);
    if (OPTIONAL_COUNT_PATTERN.test(key)) names.push('count');
    for (const name of expectedNames)
      if (!names.includes(name)) problems.push(`${key}: missing parameter ${name}`);
  }
  return problems;
}

describe.each(Object.entries(LANGUAGES))('%s', (language, { loadCatalogue }) => {
  test('has exactly the keys, plural forms and parameters of English', async () => {
    expect(listProblems(language, (await loadCatalogue()).default, en)).toEqual([]);
  });

  test('has the iOS permission texts', () => {
    expect(listProblems(language, permissionTexts[language] ?? {}, permissionTexts.en)).toEqual([]);
  });
});

test('the comparison names each kind of problem', () => {
  const english = {
    list: { saved: '{{name}} saved', row_one: 'One row', row_other: '{{count, number}} rows' },
  };
  const french = {
    list: { saved: '{{nom}}', row_one: 'Une ligne', row_other: 'Lignes', obsolete: 'Ancien' },
  };
  expect(listProblems('fr', french, english).sort()).toEqual([
    'list.obsolete: extra key',
    'list.row_many: missing key for "{{count, number}} rows"',
    'list.row_other: missing parameter count',
    'list.saved: extra parameter nom',
    'list.saved: missing parameter name',
  ]);
});
